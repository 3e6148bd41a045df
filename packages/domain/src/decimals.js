const SPELLINGS = {
  '.': /^(\d+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})?(?:\.(\d*))?$/,
  ',': /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+)?(?:,(\d*))?$/,
};

/** A number written with this decimal mark and any digit grouping, as plain "1234.5". Null if it is not one. */
export function readDecimal(written, mark) {
  const ungrouped = written.trim().replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, '$1');
  const [, whole, fraction] = SPELLINGS[mark].exec(ungrouped) ?? [];
  if (!whole && !fraction) return null;
  return (whole ?? '0').replace(/\D/g, '').replace(/^0+(?=\d)/, '') + (fraction ? `.${fraction}` : '');
}
