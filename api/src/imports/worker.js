import { Refusal } from '../http/errors.js';
import { readFile } from './readFile.js';

/** An error loses its class between threads, so a refusal travels as data. */
export default async function readOrRefuse(task) {
  try {
    return { list: await readFile(task) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { status: error.status, ...error.body } };
    throw error;
  }
}
