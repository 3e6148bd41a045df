import { inMegabytes } from '@tallyshed/domain/limits';
import { badInput, Refusal } from './errors.js';

/** Reads a multipart form: the bytes of its `file` part, and its other fields as the body. */
export const readForm = (fileSize) => async (request) => {
  const tooLarge = new Refusal(413, 'TOO_LARGE', `This file is over the limit of ${inMegabytes(fileSize)}.`);
  const fields = [];
  try {
    for await (const part of request.parts({
      limits: { fileSize, files: 1, fields: 20, fieldSize: 4_000_000 },
    })) {
      if (part.type === 'file') fields.push([part.fieldname, await part.toBuffer()]);
      else fields.push([part.fieldname, part.value]);
    }
  } catch (error) {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE'
      ? tooLarge
      : badInput({ file: 'Send one file, as a multipart form.' });
  }
  const { file, ...body } = Object.fromEntries(fields);
  if (!Buffer.isBuffer(file)) throw badInput({ file: 'Choose a file.' });
  Object.assign(request, { body, fileBytes: file });
};
