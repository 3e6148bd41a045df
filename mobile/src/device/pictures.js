import { LIMITS } from '@tallyshed/domain/limits';
import { Camera } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export const mayUseCamera = async () => (await Camera.requestCameraPermissionsAsync()).granted;

/** The temporary files of the pictures that the person chose, or null if the library is denied. */
export async function pickPictures(most) {
  if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) return null;
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
  });
  return (assets ?? []).map(({ uri }) => uri);
}

/** A copy whose long edge is within the limit: a JPEG, or a PNG where a clear ground must stay clear. */
export async function shrink(uri, extension) {
  const context = ImageManipulator.manipulate(uri);
  // A picker may report a size of 0, and resizing also enlarges, so the real size is read first.
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  const image =
    original[longEdge] > LIMITS.photoEdge
      ? await context.resize({ [longEdge]: LIMITS.photoEdge }).renderAsync()
      : original;
  const saved = await image.saveAsync({
    format: extension === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: 0.7,
  });
  for (const held of new Set([original, image, context])) held.release();
  return saved.uri;
}
