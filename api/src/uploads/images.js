import { LIMITS } from '@tallyshed/domain/limits';
import sharp from 'sharp';
import { Refusal } from '../http/errors.js';

const MEGAPIXELS = 64;
const FORMATS = ['jpeg', 'png', 'webp'];

// Each photo is seen once, so libvips' cache would only hold memory.
sharp.cache(false);

const unusable = (message) => new Refusal(400, 'BAD_INPUT', message, { fields: { file: message } });

/** Decodes a whole image to prove that it is one, and brings it within the size that the app itself sends. */
export async function checkedImage(bytes) {
  const { format, width, height } = bytes.length
    ? await sharp(bytes, { limitInputPixels: false })
        .metadata()
        .catch(() => ({}))
    : {};
  if (!FORMATS.includes(format)) throw unusable('This is not a JPEG, PNG or WebP image.');
  if (width * height > MEGAPIXELS * 1e6)
    throw new Refusal(413, 'TOO_LARGE', `This image is over the limit of ${MEGAPIXELS} megapixels.`);

  const fits = Math.max(width, height) <= LIMITS.photoEdge;
  const edge = fits ? 16 : LIMITS.photoEdge;
  try {
    const shrunk = await sharp(bytes, { failOn: 'error', autoOrient: true })
      .resize(edge, edge, { fit: 'inside' })
      .toBuffer();
    return { bytes: fits ? bytes : shrunk, mediaType: `image/${format}` };
  } catch {
    throw unusable('This image is damaged or cut short.');
  }
}
