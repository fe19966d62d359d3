import { StyleSheet, type TextStyle } from 'react-native';

/** A style for each value of a scale, made once. A style made while rendering is slower to apply. */
export function styleForEach<Name extends string, Value, Style extends TextStyle>(
  scale: Record<Name, Value>,
  styleOf: (value: Value) => Style,
) {
  const entries = Object.entries<Value>(scale).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(entries)) as Record<Name, Style>;
}
