import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { CapturedFile } from './camera.types';

const LONGEST_SIDE = 2048;

/** Re-encoding also turns the photo upright and drops its GPS tags. */
async function shrinkPhoto(file: CapturedFile): Promise<CapturedFile> {
  let image = await ImageManipulator.manipulate(file.uri).renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE) {
    image = await ImageManipulator.manipulate(file.uri)
      .resize(
        image.width > image.height
          ? { width: LONGEST_SIDE }
          : { height: LONGEST_SIDE }
      )
      .renderAsync();
  }
  const { uri } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.8,
  });
  return { ...file, uri, extension: 'jpg' };
}

/** A photo's smaller copy, or the file as it is if none can be made. */
export async function prepareMedia(file: CapturedFile): Promise<CapturedFile> {
  return file.type === 'photo' ? shrinkPhoto(file).catch(() => file) : file;
}
