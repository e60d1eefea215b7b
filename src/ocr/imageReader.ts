import {createCropInputs} from './cropInputs';
import {decodeCtc, type Transcription} from './ctc';
import {type Box, type Size, toImagePoint} from './geometry';
import type {ModelRunner} from './modelRunner';
import type {DecodedImage} from './OcrRuntime';
import {findTextBoxes} from './textBoxes';

const DETECTION_STRIDE = 32;
const STRIP_HEIGHT = 48;
/** Recognition time is proportional to the strip's width. At 0.8, digits start to be misread. */
const STRIP_WIDTH_SCALE = 0.88;
const MIN_STRIP_WIDTH = 16;
const MAX_STRIP_WIDTH = 1600;

/** Runs the models on one image. Every box is in image coordinates. */
export interface ImageReader {
  /** `scale` is the number of detector pixels per image pixel. */
  detectBoxes(region: Box, scale: number): Promise<Box[]>;
  transcribeBox(box: Box): Promise<Transcription>;
}

function roundUpToStride(length: number): number {
  return Math.ceil(length / DETECTION_STRIDE) * DETECTION_STRIDE;
}

export function createImageReader(
  {Tensor, runModel}: ModelRunner,
  image: DecodedImage,
): ImageReader {
  function cropImage(box: Box, outputSize: Size) {
    return runModel('crop', createCropInputs(Tensor, image, box, outputSize));
  }

  return {
    async detectBoxes(region, scale) {
      const width = roundUpToStride(region.width * scale);
      const height = roundUpToStride(region.height * scale);
      const paddedRegion = {...region, width: width / scale, height: height / scale};
      const crop = await cropImage(paddedRegion, {width, height});
      const {runEdges} = await runModel('detection', crop);
      return findTextBoxes(runEdges?.data as Int32Array).map(box => ({
        ...toImagePoint(region, {x: (box.x - width / 2) / scale, y: (box.y - height / 2) / scale}),
        width: box.width / scale,
        height: box.height / scale,
        angle: box.angle + region.angle,
      }));
    },

    async transcribeBox(box) {
      const scaledWidth = Math.round((STRIP_WIDTH_SCALE * STRIP_HEIGHT * box.width) / box.height);
      const width = Math.min(Math.max(scaledWidth, MIN_STRIP_WIDTH), MAX_STRIP_WIDTH);
      const strip = await cropImage(box, {width, height: STRIP_HEIGHT});
      const outputs = await runModel('recognition', strip);
      return decodeCtc({
        codePoints: outputs.codePoints?.data as Int32Array,
        probabilities: outputs.probabilities?.data as Float32Array,
        spaceProbabilities: outputs.spaceProbabilities?.data as Float32Array,
      });
    },
  };
}
