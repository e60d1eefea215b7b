import path from 'node:path';
import {fileURLToPath} from 'node:url';

import {createTextRecognizer} from '@ocr/createTextRecognizer';
import {type DecodedImage, MAX_IMAGE_SIDE} from '@ocr/OcrRuntime';
import type {TextRecognizer} from '@services/TextRecognizer';
import {InferenceSession, Tensor} from 'onnxruntime-node';
import sharp from 'sharp';

const MODEL_DIRECTORY = path.resolve(__dirname, '../../assets/ocr');

async function decodeImage(imageUri: string): Promise<DecodedImage> {
  const {data, info} = await sharp(
    imageUri.startsWith('file:') ? fileURLToPath(imageUri) : imageUri,
  )
    .autoOrient()
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {pixels: data, pixelFormat: 'RGBA', width: info.width, height: info.height};
}

/** `recognize` accepts a file path or a `file:` URI. */
export function createNodeTextRecognizer(): TextRecognizer {
  return createTextRecognizer({
    Tensor,
    decodeImage,
    createSession: (modelName, options) =>
      InferenceSession.create(path.join(MODEL_DIRECTORY, `${modelName}.onnx`), options),
  });
}
