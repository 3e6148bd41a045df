import { Text as NativeText, StyleSheet } from 'react-native';
import { fonts, themed } from '../theme';

const kinds = StyleSheet.create({
  hero: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 42, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  count: { fontFamily: fonts.mono, fontSize: 26, lineHeight: 34 },
  number: { fontFamily: fonts.mono, fontSize: 17, lineHeight: 24 },
  figure: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 21 },
});

const useInks = themed(({ tones, text, muted, accent, onPrimary }) => {
  const toned = Object.entries(tones).map(([name, tone]) => [name, tone.text]);
  return Object.fromEntries(
    [...toned, ...Object.entries({ text, muted, accent, onPrimary })].map(([name, color]) => [
      name,
      { color },
    ]),
  );
});

const QUIET = new Set(['small', 'overline']);
// Without a least width, a browser lets one long word push its neighbours off the screen.
const layout = StyleSheet.create({ fits: { flexShrink: 1, minWidth: 0 }, grows: { flex: 1, minWidth: 0 } });

/** `ink` is a colour or a tone of the theme. `grow` takes the free width of a row. */
export function Text({ kind = 'body', ink = QUIET.has(kind) ? 'muted' : 'text', grow, style, ...props }) {
  return (
    <NativeText
      style={[kinds[kind], useInks()[ink], grow ? layout.grows : layout.fits, style]}
      maxFontSizeMultiplier={2}
      {...props}
    />
  );
}
