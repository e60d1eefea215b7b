import type {InferenceSession} from 'onnxruntime-common';

import {createCropInputs} from './cropInputs';
import {decodeCtc, type Transcription} from './ctc';
import {type Box, type Size, toImagePoint} from './geometry';
import type {DecodedImage, ModelName, OcrRuntime} from './OcrRuntime';
import {findTextBoxes} from './textBoxes';

/** A pixel budget instead of a side length, so that a long receipt keeps its text legible. */
const DETECTION_PIXEL_COUNT = 400_000;
const DETECTION_STRIDE = 32;
const MAX_DETECTION_SCALE = 2;
const STRIP_HEIGHT = 48;
const MIN_STRIP_WIDTH = 16;
const MAX_STRIP_WIDTH = 1600;

const SESSION_OPTIONS: Record<ModelName, InferenceSession.SessionOptions> = {
  crop: {intraOpNumThreads: 1},
  // A memory pattern is planned per input shape, and no shape repeats.
  detection: {intraOpNumThreads: 2, enableMemPattern: false},
  recognition: {intraOpNumThreads: 2, enableMemPattern: false},
};

/** Runs the models on one image. Every box is in image coordinates. */
export interface ImageReader {
  detectBoxes(region: Box): Promise<Box[]>;
  transcribeBox(box: Box): Promise<Transcription>;
  releaseSessions(): Promise<void>;
}

/** Returns the number of detector pixels per image pixel when `region` is searched for text. */
export function getDetectionScale(region: Size): number {
  return Math.min(
    MAX_DETECTION_SCALE,
    Math.sqrt(DETECTION_PIXEL_COUNT / (region.width * region.height)),
  );
}

function roundUpToStride(length: number): number {
  return Math.ceil(length / DETECTION_STRIDE) * DETECTION_STRIDE;
}

/** Each model loads on first use. Once `signal` is aborted, the next inference rejects. */
export function createImageReader(
  runtime: OcrRuntime,
  image: DecodedImage,
  signal?: AbortSignal,
): ImageReader {
  const sessions = new Map<ModelName, InferenceSession>();

  async function runModel(modelName: ModelName, inputs: InferenceSession.FeedsType) {
    if (signal?.aborted) {
      throw new Error('Text recognition was aborted by signal');
    }
    const session =
      sessions.get(modelName) ??
      (await runtime.createSession(modelName, SESSION_OPTIONS[modelName]));
    sessions.set(modelName, session);
    return session.run(inputs);
  }

  function cropImage(box: Box, outputSize: Size) {
    return runModel('crop', createCropInputs(runtime.Tensor, image, box, outputSize));
  }

  return {
    async detectBoxes(region) {
      const scale = getDetectionScale(region);
      const width = roundUpToStride(region.width * scale);
      const height = roundUpToStride(region.height * scale);
      const paddedRegion = {...region, width: width / scale, height: height / scale};
      const {runEdges} = await runModel(
        'detection',
        await cropImage(paddedRegion, {width, height}),
      );
      return findTextBoxes(runEdges?.data as Int32Array).map(box => ({
        ...toImagePoint(region, {x: (box.x - width / 2) / scale, y: (box.y - height / 2) / scale}),
        width: box.width / scale,
        height: box.height / scale,
        angle: box.angle + region.angle,
      }));
    },

    async transcribeBox(box) {
      const proportionalWidth = Math.round((STRIP_HEIGHT * box.width) / box.height);
      const width = Math.min(Math.max(proportionalWidth, MIN_STRIP_WIDTH), MAX_STRIP_WIDTH);
      const strip = await cropImage(box, {width, height: STRIP_HEIGHT});
      const outputs = await runModel('recognition', strip);
      return decodeCtc({
        codePoints: outputs.codePoints?.data as Int32Array,
        probabilities: outputs.probabilities?.data as Float32Array,
        spaceProbabilities: outputs.spaceProbabilities?.data as Float32Array,
      });
    },

    async releaseSessions() {
      await Promise.all([...sessions.values()].map(session => session.release()));
    },
  };
}
