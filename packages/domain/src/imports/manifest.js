import { manifestLine } from '../schemas/cargo.js';
import { counted } from '../words.js';
import { shortened } from './cells.js';
import { checked, goodsKeyOf, needingAttention, ready, there } from './judging.js';

export const checkManifestLine = (row) => checked(row, manifestLine);

const lineKeyOf = (line) => [goodsKeyOf(line), line.packages, line.weightKg].join();

/** Each line that the box's manifest has answers for one row, so two lots that look alike both come in, once. */
export function judgeManifest(rows, { visit }) {
  const unclaimed = new Map();
  for (const line of visit?.manifestLines ?? []) {
    unclaimed.set(lineKeyOf(line), [...(unclaimed.get(lineKeyOf(line)) ?? []), line]);
  }
  const judged = rows.map((row) => {
    const { number } = row.values;
    if (visit && number && number !== visit.number) {
      const message = `This line is for ${shortened(number)}, not ${visit.number}.`;
      return needingAttention(row, { field: 'number', message });
    }
    if (row.problems.length) return needingAttention(row);
    return unclaimed.get(lineKeyOf(row.values))?.pop() ? there(row, 'Already on the manifest.') : row;
  });

  const revised = new Map([...unclaimed.values()].flat().map((line) => [goodsKeyOf(line), line]));
  const firstLines = new Map();
  return judged.map((row) => {
    if (row.state) return row;
    const before = revised.get(goodsKeyOf(row.values));
    if (before) {
      const counts = `${counted(before.packages, 'package')} and ${before.weightKg} kg`;
      return needingAttention(row, {
        message: `The manifest has this line with ${counts}. Change it there.`,
      });
    }
    const twin = firstLines.get(lineKeyOf(row.values));
    if (!twin) firstLines.set(lineKeyOf(row.values), row.line);
    return ready(row, twin && `The same as line ${twin}. Leave it out unless it is a second lot.`);
  });
}
