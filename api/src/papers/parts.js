import { setImmediate as letOthersIn } from 'node:timers/promises';
import { BRAND } from '@tallyshed/domain/brand';
import { SIZE_TYPES } from '@tallyshed/domain/vocabulary';
import { heightOf, LEFT, makeRoom, pen, rule, WIDTH, write } from './paper.js';

const PAD = 4;

const label = (doc, text, x, y, options) =>
  write(pen(doc, 'bold', 7.5, BRAND.muted), text.toUpperCase(), x, y, options);

// Someone's own line breaks could make a value taller than a page.
const runOn = (text) => String(text).replace(/\s+/g, ' ');
const MOST_LINES = 8;

export const boxFacts = (visit) => ({
  Container: visit.number,
  'Size and type': `${visit.sizeType} (${SIZE_TYPES[visit.sizeType]}), ${visit.loadType}`,
  'Vessel and voyage': visit.vesselVoyage,
  'B/L number': visit.blNumber,
});

/** Labelled values, `across` to a row. */
export function facts(doc, values, across = 3) {
  const shown = (value) => (value.split(/\r\n?|\n/).length > MOST_LINES ? runOn(value) : value);
  const entries = Object.entries(values).map(([name, value]) => [name, shown(value || '—')]);
  const width = WIDTH / across - 12;
  for (let start = 0; start < entries.length; start += across) {
    const row = entries.slice(start, start + across);
    const height =
      22 + Math.max(...row.map(([, value]) => heightOf(pen(doc, 'regular', 10.5), value, width)));
    makeRoom(doc, height);
    const top = doc.y;
    row.forEach(([name, value], index) => {
      const x = LEFT + (index * WIDTH) / across;
      label(doc, name, x, top, { width });
      write(pen(doc, 'regular', 10.5), value, x, top + 11, { width });
    });
    doc.y = top + height;
  }
}

export function subheading(doc, text) {
  makeRoom(doc, 80);
  write(pen(doc, 'bold', 11), text, LEFT, doc.y + 8, { width: WIDTH }).moveDown(0.4);
}

/** `columns` are `[heading, width, align?]`. The headings repeat on each page, and no row is split. */
export async function table(doc, columns, rows, totals = []) {
  const lefts = columns.map(
    (_, index) => LEFT + columns.slice(0, index).reduce((sum, [, width]) => sum + width, 0),
  );
  const boxes = columns.map(([, width, align]) => ({ width: width - 2 * PAD, align }));

  function headings() {
    const top = doc.y;
    doc.rect(LEFT, top, WIDTH, 18).fill(BRAND.ground);
    columns.forEach(([heading], index) => label(doc, heading, lefts[index] + PAD, top + PAD, boxes[index]));
    doc.y = top + 18;
  }

  /** A figure that is too wide for its column is set smaller, never broken across lines. */
  function sizeOf(cell, face, { width, align }) {
    const needed = align === 'right' ? pen(doc, face, 9).widthOfString(cell) + 1 : 0;
    return needed > width ? (9 * width) / needed : 9;
  }

  async function row(given, face) {
    const cells = given.map((cell) =>
      [cell]
        .flat()
        .filter((part) => part != null && part !== '')
        .map(runOn)
        .join('\n'),
    );
    const sizes = cells.map((cell, index) => sizeOf(cell, face, boxes[index]));
    const height =
      2 * PAD +
      Math.max(
        ...cells.map((cell, index) => heightOf(pen(doc, face, sizes[index]), cell, boxes[index].width)),
      );
    if (makeRoom(doc, height)) {
      headings();
      await letOthersIn();
    }
    const top = doc.y;
    cells.forEach(
      (cell, index) =>
        cell && write(pen(doc, face, sizes[index]), cell, lefts[index] + PAD, top + PAD, boxes[index]),
    );
    doc.y = top + height;
    rule(doc, doc.y);
  }

  makeRoom(doc, 50);
  headings();
  for (const cells of rows) await row(cells, 'regular');
  for (const cells of totals) await row(cells, 'bold');
  doc.y += 12;
}

export function signatures(doc, signers) {
  makeRoom(doc, 76);
  const y = doc.y + 52;
  const step = (WIDTH + 20) / signers.length;
  signers.forEach((signer, index) => {
    const x = LEFT + index * step;
    doc
      .moveTo(x, y)
      .lineTo(x + step - 20, y)
      .lineWidth(0.75)
      .stroke(BRAND.ink);
    label(doc, signer, x, y + PAD, { width: step - 20 });
  });
}
