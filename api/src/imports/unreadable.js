import { inMegabytes, LIMITS } from '@tallyshed/domain/limits';
import { counted } from '@tallyshed/domain/words';
import { Refusal } from '../http/errors.js';

/** Each refusal of a whole file says what to do about it. */

export const unreadable = (message) =>
  new Refusal(400, 'UNREADABLE_FILE', message, { fields: { file: message } });

const tooLarge = (message) => new Refusal(413, 'TOO_LARGE', message);

const COPY_IT_OUT = 'Copy the list alone into a new workbook, or split it.';

export const tooManyRows = () =>
  tooLarge(`This list has over ${counted(LIMITS.importRows, 'row')}. Split it, and import each part.`);

export const tooManyColumns = () =>
  tooLarge(
    `This list has over ${counted(LIMITS.importColumns, 'column')}. Delete those that you do not need.`,
  );

export const unpacksTooLarge = () =>
  tooLarge(`This workbook unpacks to over ${inMegabytes(LIMITS.importUnpackedBytes)}. ${COPY_IT_OUT}`);

export const tooMuchWork = () => tooLarge(`This file is too much to read at once. ${COPY_IT_OUT}`);

export const notAList = () => unreadable('This file is not a list that can be read. Save it as XLSX or CSV.');
