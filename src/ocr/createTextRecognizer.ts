import type {RecognizedText, TextRecognizer} from '@services/TextRecognizer';

import {getMeanConfidence, type Transcription} from './ctc';
import {alignAngle, type Box, expandBox, getBoundingBox, getCorners, type Size} from './geometry';
import {createImageReader, getDetectionScale, type ImageReader} from './imageReader';
import type {OcrRuntime} from './OcrRuntime';
import {joinIntoLines} from './rows';
import {getDominantAngle} from './textBoxes';
import {calculateWeightedMean} from './weightedMean';

/** Detection is repeated on the text region when it is tilted or can be magnified this much. */
const MAX_TILT = (10 * Math.PI) / 180;
const MIN_MAGNIFICATION = 1.4;
const ORIENTATION_SAMPLE_COUNT = 4;
/** Inverted text is never read with this confidence. */
const UPRIGHT_CONFIDENCE = 0.9;
const MIN_FRAGMENT_CONFIDENCE = 0.5;

interface TextLayout {
  boxes: Box[];
  /** The reading direction. */
  angle: number;
}

type TranscribedBox = Box & Transcription;

function rotateHalfTurn<Shape extends {angle: number}>(shape: Shape): Shape {
  return {...shape, angle: shape.angle + Math.PI};
}

/** Finds the text. The detector cannot tell upright from inverted, so `angle` may be off by 180°. */
async function detectLayout(reader: ImageReader, {width, height}: Size): Promise<TextLayout> {
  const frame = {x: width / 2, y: height / 2, width, height, angle: 0};
  const boxes = await reader.detectBoxes(frame);
  const angle = getDominantAngle(boxes);
  if (boxes.length === 0) {
    return {boxes, angle};
  }
  const lineHeight = calculateWeightedMean(
    boxes,
    box => box.height,
    box => box.width,
  );
  const region = expandBox(getBoundingBox(boxes.flatMap(getCorners), angle), 2 * lineHeight);
  const magnification = getDetectionScale(region) / getDetectionScale(frame);
  if (Math.abs(angle) <= MAX_TILT && magnification < MIN_MAGNIFICATION) {
    return {boxes, angle};
  }
  const regionBoxes = await reader.detectBoxes(region);
  return {boxes: regionBoxes, angle: alignAngle(getDominantAngle(regionBoxes), angle)};
}

async function transcribeBoxes(reader: ImageReader, boxes: Box[]): Promise<TranscribedBox[]> {
  const transcribedBoxes = [];
  for (const box of boxes) {
    transcribedBoxes.push({...box, ...(await reader.transcribeBox(box))});
  }
  return transcribedBoxes;
}

/** Reads `samples` in the direction that gives the higher confidence. */
async function detectOrientation(reader: ImageReader, samples: Box[]) {
  const getScore = (boxes: TranscribedBox[]) =>
    calculateWeightedMean(
      boxes,
      box => box.confidence,
      box => box.width,
    );
  const upright = await transcribeBoxes(reader, samples);
  if (getScore(upright) < UPRIGHT_CONFIDENCE) {
    const inverted = await transcribeBoxes(reader, samples.map(rotateHalfTurn));
    if (getScore(inverted) > getScore(upright)) {
      return {isInverted: true, transcribedSamples: inverted};
    }
  }
  return {isInverted: false, transcribedSamples: upright};
}

async function readLines(reader: ImageReader, layout: TextLayout): Promise<RecognizedText> {
  const boxesByWidth = [...layout.boxes].sort((a, b) => b.width - a.width);
  // The widest boxes are often rules of dashes or asterisks, which read the same both ways.
  const samples = boxesByWidth.splice(
    Math.floor(boxesByWidth.length / 5),
    ORIENTATION_SAMPLE_COUNT,
  );
  const {isInverted, transcribedSamples} = await detectOrientation(reader, samples);
  const remainingBoxes = await transcribeBoxes(
    reader,
    isInverted ? boxesByWidth.map(rotateHalfTurn) : boxesByWidth,
  );
  const fragments = [...transcribedSamples, ...remainingBoxes].filter(
    ({text, confidence}) => text !== '' && confidence >= MIN_FRAGMENT_CONFIDENCE,
  );
  return {
    lines: joinIntoLines(fragments, (isInverted ? rotateHalfTurn(layout) : layout).angle),
    confidence: getMeanConfidence(fragments),
  };
}

/** The models occupy memory only while `recognize` runs. */
export function createTextRecognizer(runtime: OcrRuntime): TextRecognizer {
  return {
    async recognize(imageUri, signal) {
      const image = await runtime.decodeImage(imageUri);
      const reader = createImageReader(runtime, image, signal);
      try {
        return await readLines(reader, await detectLayout(reader, image));
      } finally {
        await reader.releaseSessions();
      }
    },
  };
}
