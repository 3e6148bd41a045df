// Each of these is in React Native's own table of roles. A browser takes others too.
const ROLES =
  'alert button checkbox group heading img link list listitem main navigation progressbar radio radiogroup region searchbox status tab tablist';
const HOLDS_TEXT = /^(Text|RNSVGText|RNSVGTSpan)$/;

/** What a browser forgives and a phone does not: text outside Text, an unknown role, a state that is no boolean. */
export function faultsIn({ type, props, children }) {
  const states = Object.entries(props.accessibilityState ?? {});
  return [
    props.role && !ROLES.split(' ').includes(props.role) && `role ${props.role}`,
    ...states.map(([name, value]) => ![true, false, undefined].includes(value) && `${name}: ${value}`),
    ...(children ?? []).flatMap((child) =>
      typeof child === 'string' ? !HOLDS_TEXT.test(type) && `“${child}” in a ${type}` : faultsIn(child),
    ),
  ].filter(Boolean);
}
