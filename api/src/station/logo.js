import sharp from 'sharp';
import { uploadIdOf } from '../uploads/attach.js';

/** The station's logo as a small PNG, which pages, mails and PDFs can all show. Null if it has none. */
export async function readLogo({ files }, { logoUrl }) {
  const original = logoUrl && (await files.read(uploadIdOf(logoUrl)));
  return original
    ? sharp(original).resize(480, 160, { fit: 'inside', withoutEnlargement: true }).png().toBuffer()
    : null;
}
