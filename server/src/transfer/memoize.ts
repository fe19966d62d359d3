/** Files repeat the same dates, numbers and names on many rows, so each is worked out once. */
export function memoize<Result, Text extends string = string>(compute: (text: Text) => Result) {
  const results = new Map<Text, { result: Result }>();
  return (text: Text): Result => {
    let known = results.get(text);
    if (!known) results.set(text, (known = { result: compute(text) }));
    return known.result;
  };
}
