import {createTextRecognizer} from '@ocr/createTextRecognizer';
import {limitSize} from '@ocr/geometry';
import {type DecodedImage, MAX_IMAGE_SIDE, type OcrRuntime} from '@ocr/OcrRuntime';
import {getModelUri} from '@services/native/ocrModelAssets';
import type {TextRecognizer} from '@services/TextRecognizer';
import type * as OnnxRuntime from 'onnxruntime-web';

/** Served as a static file, because the module locates its WebAssembly relative to its own URL. */
const ONNX_RUNTIME_URL = '/vendor/onnxruntime/ort.wasm.min.mjs';

async function decodeImage(imageUri: string): Promise<DecodedImage> {
  const image = new Image();
  image.src = imageUri;
  await image.decode();
  const {width, height} = limitSize(image, MAX_IMAGE_SIDE);
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (context === null) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  const {data} = context.getImageData(0, 0, width, height);
  return {pixels: new Uint8Array(data.buffer), pixelFormat: 'RGBA', width, height};
}

async function loadRuntime(): Promise<OcrRuntime> {
  const {InferenceSession, Tensor}: typeof OnnxRuntime = await import(
    /* @metro-ignore */ ONNX_RUNTIME_URL
  );
  return {
    Tensor,
    decodeImage,
    createSession: async (modelName, options) =>
      InferenceSession.create(await getModelUri(modelName), options),
  };
}

export function createWebTextRecognizer(): TextRecognizer {
  return {
    async recognize(imageUri, signal) {
      return createTextRecognizer(await loadRuntime()).recognize(imageUri, signal);
    },
  };
}
