import type {InferenceSession, TensorConstructor} from 'onnxruntime-common';

export type ModelName = 'crop' | 'detection' | 'recognition';

/** The possible orders of a pixel's four bytes in memory. */
export const PIXEL_FORMATS = ['RGBA', 'BGRA', 'ARGB', 'ABGR'] as const;

/** Decoders scale a larger image down until its longer side has this many pixels. */
export const MAX_IMAGE_SIDE = 1600;

export interface DecodedImage {
  /** Rows without padding. The array must span its whole buffer. */
  pixels: Uint8Array;
  pixelFormat: (typeof PIXEL_FORMATS)[number];
  width: number;
  height: number;
}

/** The platform's inference engine and image decoder. */
export interface OcrRuntime {
  Tensor: TensorConstructor;
  createSession(
    modelName: ModelName,
    options: InferenceSession.SessionOptions,
  ): Promise<InferenceSession>;
  /** Rejects when `imageUri` is not a readable image. */
  decodeImage(imageUri: string): Promise<DecodedImage>;
}
