import {ImageManipulator, type ImageManipulatorContext, SaveFormat} from 'expo-image-manipulator';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

async function limitImageSize(context: ImageManipulatorContext): Promise<void> {
  const image = await context.renderAsync();
  const {width, height} = image;
  image.release();
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? {width: MAX_SIDE_PIXELS} : {height: MAX_SIDE_PIXELS});
  }
}

/**
 * Writes the image at `sourceUri` to the cache directory as a JPEG and returns its URI. Decoding
 * applies the EXIF orientation, and encoding copies none of the source's metadata.
 */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    await limitImageSize(context);
    const image = await context.renderAsync();
    const {uri} = await image.saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY});
    image.release();
    return uri;
  } finally {
    context.release();
  }
}
