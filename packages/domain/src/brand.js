/** The mark, drawn on a 48-unit square: four tally strokes and their slash, under a shed roof. */
export const MARK = {
  size: 48,
  strokeWidth: 3.5,
  roof: 'M5 18 24 6l19 12',
  strokes: 'M13.5 22v20M20.5 22v20M27.5 22v20M34.5 22v20',
  slash: 'M7.5 37.5 40.5 26.5',
};

export const BRAND = {
  ink: '#101112',
  muted: '#4F5459',
  rule: '#DEDFDC',
  ground: '#F7F7F5',
  accent: '#B4400A',
  glow: '#FF9257',
};

export const TAGLINE = 'Every box accounted for.';

/** The mark for a dark ground, as SVG elements. */
export const markOnDark = `<g fill="none" stroke-width="${MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"><path d="${MARK.strokes}" stroke="#FFFFFF"/><path d="${MARK.roof}${MARK.slash}" stroke="${BRAND.glow}"/></g>`;
