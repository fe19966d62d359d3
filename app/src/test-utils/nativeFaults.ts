// Mistakes that a browser forgives and a phone does not, read from the tree of native views.

const isControl = ({ type, props }) =>
  type === 'TextInput' ||
  type.endsWith('Switch') ||
  (props.accessible && props.onResponderRelease !== undefined && type !== 'Text');

const wordsIn = view =>
  typeof view === 'string'
    ? view
    : (view.props.accessibilityLabel ??
      view.props['aria-label'] ??
      (view.children ?? []).map(wordsIn).join(''));

/** The name that a screen reader finds. A native switch does not read `aria-label`. */
const nameOf = view =>
  view.type.endsWith('Switch') ? view.props.accessibilityLabel : wordsIn(view);

export function nativeFaults(view, parents = []) {
  if (view === null) return [];
  if (Array.isArray(view)) return view.flatMap(child => nativeFaults(child, parents));
  if (typeof view === 'string') {
    return parents.at(-1).type === 'Text' ? [] : [`"${view}" is outside <Text>, which crashes`];
  }
  const isHidden = view.props['aria-hidden'] || view.props.accessibilityElementsHidden;
  if (isHidden) return [];
  const faults = [];
  if (isControl(view)) {
    const group = parents.find(parent => parent.props.accessible);
    if (group) faults.push(`"${wordsIn(group)}" hides "${nameOf(view)}" from screen readers`);
    if (!nameOf(view))
      faults.push(`A ${view.type} beside "${wordsIn(parents.at(-1))}" has no name`);
  }
  return [...faults, ...nativeFaults(view.children, [...parents, view])];
}
