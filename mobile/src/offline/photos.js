import { attachPhoto, isUploaded, uploadPathOf, uploadPhoto } from '../services/fieldWork.js';
import { endsSession, strangeReply } from '../services/http.js';
import { ask } from './calls.js';
import { showQueue } from './queue.js';
import { DEVICE_FULL } from './savedWork.js';

const DAY_MS = 86_400_000;

/** Moves a photo from the camera's or picker's temporary file to the app's own, and gives its name. */
export const keepPhoto =
  (uri, extension) =>
  async (_dispatch, _getState, { photoFiles, newId }) => {
    const name = `${Date.now()}-${newId()}.${extension}`;
    await photoFiles.keep(uri, name).catch((cause) => Promise.reject(new Error(DEVICE_FULL, { cause })));
    return name;
  };

/** Where an image view finds a photo: on the server behind the session, or on this device. */
export const sourceOf =
  (photo) =>
  async (_dispatch, getState, { apiUrl, photoFiles }) =>
    isUploaded(photo)
      ? {
          uri: apiUrl + uploadPathOf(photo),
          headers: { authorization: `Bearer ${getState().session.token}` },
        }
      : { uri: await photoFiles.uriOf(photo) };

export const upload =
  (name, token) =>
  async (dispatch, _getState, { photoFiles }) => {
    const file = await photoFiles.open(name);
    if (!file) throw new Error('This photo is no longer on the device.');
    const { url } = await dispatch(ask(uploadPhoto(file), token));
    if (!url) throw strangeReply();
    return url;
  };

/** Says whether the link is still worth trying for the next entry's photos. */
const attachPhotosOf =
  (recorded, token) =>
  async (dispatch, _getState, { work, photoFiles }) => {
    let entry = recorded;
    async function note({ name }, changed, problem = entry.problem) {
      entry = {
        ...entry,
        problem,
        photos: entry.photos.flatMap((photo) => (photo.name === name ? changed : photo)),
      };
      await (entry.photos.length ? work.saveEntry(entry) : work.removeEntry(entry));
    }

    for (let photo of recorded.photos) {
      try {
        if (!photo.url) {
          // The URL is stored before it is attached, so that a restart attaches the same upload and not a second.
          photo = { ...photo, url: await dispatch(upload(photo.name, token)) };
          await note(photo, photo);
        }
        const { photoUrls } = await dispatch(ask(attachPhoto(entry, photo), token));
        if (!photoUrls?.includes(photo.url)) throw strangeReply();
        await note(photo, []);
        await photoFiles.remove(photo.name);
      } catch (error) {
        if (error.code === 'NOT_FOUND') {
          // The server was restored from a backup that lacks the record, so the entry goes again.
          await work.saveEntry({ ...entry, state: 'waiting' });
          return true;
        }
        // The server clears an upload that stays unattached for days; the device still has the photo.
        await note(photo, error.code === 'UNKNOWN_UPLOAD' ? { ...photo, url: null } : photo, error.message);
        if (error.code === 'OFFLINE' || endsSession(error)) return false;
      }
    }
    return true;
  };

/** Photos follow their entry, so one that will not upload costs nothing but itself, and is tried again. */
export const sendPhotos =
  () =>
  (dispatch, getState, { exclusively }) =>
    exclusively('photos', async () => {
      const { token } = getState().session;
      for (const entry of await dispatch(showQueue())) {
        if (entry.state !== 'recorded' || getState().session.token !== token) continue;
        const linked = await dispatch(attachPhotosOf(entry, token));
        await dispatch(showQueue());
        if (!linked) return;
      }
    });

/** Clears photos that were taken over a day ago and belong to nobody's entry or draft. */
export const sweepPhotos =
  () =>
  async (_dispatch, _getState, { photoFiles, work }) => {
    const old = (await photoFiles.names()).filter((name) => parseInt(name, 10) < Date.now() - DAY_MS);
    const inUse = old.length ? await work.everyonesWorkAsText() : '';
    for (const name of old) if (!inUse.includes(name)) await photoFiles.remove(name);
  };
