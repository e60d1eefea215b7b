import {limitSize} from '@ocr/geometry';
import {type DecodedImage, MAX_IMAGE_SIDE, type OcrRuntime, PIXEL_FORMATS} from '@ocr/OcrRuntime';
import {InferenceSession, Tensor} from 'onnxruntime-react-native';
import {Images} from 'react-native-nitro-image';

import {getModelUri} from './ocrModelAssets';

async function loadImage(imageUri: string) {
  const image = await Images.loadFromFileAsync(imageUri);
  const {width, height} = limitSize(image, MAX_IMAGE_SIDE);
  return width < image.width ? image.resizeAsync(width, height) : image;
}

async function decodeImage(imageUri: string): Promise<DecodedImage> {
  const image = await loadImage(imageUri);
  const {buffer, width, height, pixelFormat: nativeFormat} = await image.toRawPixelDataAsync();
  const pixelFormat = PIXEL_FORMATS.find(format => format === nativeFormat);
  if (pixelFormat === undefined) {
    throw new Error(
      `pixelFormat must be one of ${PIXEL_FORMATS.join(', ')}, received ${nativeFormat}`,
    );
  }
  return {pixels: new Uint8Array(buffer), pixelFormat, width, height};
}

export const nativeOcrRuntime: OcrRuntime = {
  Tensor,
  decodeImage,
  async createSession(modelName, options) {
    // The binding strips `file://` but does not decode percent escapes.
    return InferenceSession.create(decodeURI(await getModelUri(modelName)), options);
  },
};
