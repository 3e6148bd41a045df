/** Sets of dwell days, as sorted `[first, last]` pairs. */

export function merged(ranges) {
  const result = [];
  for (const [first, last] of ranges.filter(([a, b]) => a <= b).sort((a, b) => a[0] - b[0])) {
    const previous = result.at(-1);
    if (previous && first <= previous[1] + 1) previous[1] = Math.max(previous[1], last);
    else result.push([first, last]);
  }
  return result;
}

/** The days from `first` to `last` that `ranges` leave out. */
export function gapsIn(ranges, [first, last]) {
  const gaps = [];
  let day = first;
  for (const [from, to] of merged(ranges)) {
    gaps.push([day, Math.min(from - 1, last)]);
    day = Math.max(day, to + 1);
  }
  return merged([...gaps, [day, last]]);
}

export const dayCount = (ranges) => ranges.reduce((sum, [first, last]) => sum + last - first + 1, 0);
