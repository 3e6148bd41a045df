import { buffer } from 'node:stream/consumers';
import { BRAND, MARK } from '@tallyshed/domain/brand';
import { dotted } from '@tallyshed/domain/words';
import * as fontkit from 'fontkit';
import PDFDocument from 'pdfkit';
import { FONTS } from '../fonts.js';
import { Download } from '../http/downloads.js';
import { readLogo } from '../station/logo.js';

export const LEFT = 40;
export const WIDTH = 515;
const VOID_RED = '#A3122A';

// Parsed once: reading a face's tables takes several times longer than writing a paper with it.
const FACES = Object.entries(FONTS).map(([face, bytes]) => [face, fontkit.create(bytes)]);

export const pen = (doc, face, size, color = BRAND.ink) => doc.font(face).fontSize(size).fillColor(color);

const printable = (text) =>
  String(text ?? '')
    .replace(/\r\n?/g, '\n')
    .replaceAll('\t', ' ');

export const write = (doc, text, x, y, options) => doc.text(printable(text), x, y, options);

export const heightOf = (doc, text, width) => doc.heightOfString(printable(text), { width });

export const rule = (doc, y, color = BRAND.rule) =>
  doc
    .moveTo(LEFT, y)
    .lineTo(LEFT + WIDTH, y)
    .lineWidth(0.75)
    .stroke(color);

/** Starts a new page unless `height` fits on this one, and says whether it did. */
export function makeRoom(doc, height) {
  const fits = doc.y + height <= doc.page.maxY();
  if (!fits) doc.addPage();
  return !fits;
}

function heading(doc, station, logo, { title, reference, voided }) {
  const top = doc.y;
  if (logo) doc.image(logo, LEFT, top, { fit: [120, 36] });
  write(pen(doc, 'bold', 15), station.name ?? 'Container freight station', LEFT, logo ? top + 42 : top, {
    width: 300,
  });
  const codes = dotted(
    station.custodianCode && `Custodian code ${station.custodianCode}`,
    station.taxNumber && `Tax number ${station.taxNumber}`,
  );
  const lines = [station.groupName, station.address, dotted(station.phone, station.email), codes].filter(
    Boolean,
  );
  write(pen(doc, 'regular', 9, BRAND.muted), lines.join('\n'), LEFT, doc.y + 2, { width: 300 });
  const bottom = doc.y;

  const right = { width: 205, align: 'right' };
  write(pen(doc, 'bold', 9, BRAND.accent), title.toUpperCase(), LEFT + WIDTH - right.width, top + 3, {
    ...right,
    characterSpacing: 0.8,
  });
  write(pen(doc, 'mono', 15), reference, LEFT + WIDTH - right.width, doc.y + 2, right);
  doc.y = Math.max(bottom, doc.y) + 10;
  rule(doc, doc.y, BRAND.ink);
  doc.y += 12;
  if (voided) write(pen(doc, 'bold', 13, VOID_RED), voided, LEFT, doc.y, { width: WIDTH }).moveDown(0.7);
}

function footers(doc, { title, reference }) {
  const { count } = doc.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    doc.switchToPage(index).margins.bottom = 0;
    const y = doc.page.height - 38;
    doc
      .save()
      .translate(LEFT, y - 3)
      .scale(0.3)
      .lineWidth(MARK.strokeWidth)
      .lineCap('round')
      .lineJoin('round');
    doc
      .path(MARK.strokes)
      .stroke(BRAND.ink)
      .path(MARK.roof + MARK.slash)
      .stroke(BRAND.accent)
      .restore();
    write(pen(doc, 'regular', 8, BRAND.muted), dotted('Tallyshed', title, reference), LEFT + 20, y);
    write(doc, `Page ${index + 1} of ${count}`, LEFT, y, { width: WIDTH, align: 'right' });
  }
}

/** An A4 paper under the station's heading. `about` is `{ title, reference, voided? }`, and `fill` writes the rest. */
export async function paper(call, station, about, fill) {
  const name = `${about.title} ${about.reference}`;
  const margins = { top: 40, left: LEFT, right: LEFT, bottom: 56 };
  const doc = new PDFDocument({
    size: 'A4',
    margins,
    bufferPages: true,
    font: null,
    lang: 'en',
    info: { Title: name, Creator: 'Tallyshed' },
  });
  for (const [face, font] of FACES) doc.registerFont(face, font);
  heading(doc, station, await readLogo(call, station), about);
  await fill(doc);
  footers(doc, about);
  doc.end();
  return new Download(await buffer(doc), 'application/pdf', `${name.replaceAll(' ', '-')}.pdf`);
}
