// Draws the app's icons from the mark. Run it after changing the mark: node dev/drawIcons.js
import { fileURLToPath } from 'node:url';
import { BRAND, MARK, markOnDark } from '@tallyshed/domain/brand';
import sharp from 'sharp';

const ICONS = {
  icon: { pixels: 1024, margin: 11, corner: 0 },
  // Android crops an adaptive icon to its middle two thirds.
  'adaptive-icon': { pixels: 1024, margin: 26 },
  splash: { pixels: 1024, margin: 6 },
  favicon: { pixels: 96, margin: 5, corner: 11 },
};

for (const [name, { pixels, margin, corner }] of Object.entries(ICONS)) {
  const side = MARK.size + 2 * margin;
  const ground =
    corner === undefined
      ? ''
      : `<rect x="${-margin}" y="${-margin}" width="${side}" height="${side}" rx="${corner}" fill="${BRAND.ink}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}">${ground}${markOnDark}</svg>`;
  await sharp(Buffer.from(svg)).toFile(
    fileURLToPath(new URL(`../mobile/assets/${name}.png`, import.meta.url)),
  );
}
