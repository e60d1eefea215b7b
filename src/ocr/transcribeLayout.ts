import type {Transcription} from './ctc';
import type {TextLayout} from './detectLayout';
import type {Box} from './geometry';
import type {ImageReader} from './imageReader';
import {calculateWeightedMean} from './weightedMean';

const ORIENTATION_SAMPLE_COUNT = 6;
/** Samples that are read with this confidence are taken as upright without a comparison. */
const UPRIGHT_CONFIDENCE = 0.9;

type TranscribedBox = Box & Transcription;

export interface TranscribedLayout {
  boxes: TranscribedBox[];
  /** The reading direction. */
  angle: number;
}

/** Weighs by area, so that an unreadable box that spans several lines counts for all of them. */
export function getMeanConfidence(boxes: TranscribedBox[]): number {
  return calculateWeightedMean(
    boxes,
    box => box.confidence,
    box => box.width * box.height,
  );
}

function rotateHalfTurn(box: Box): Box {
  return {...box, angle: box.angle + Math.PI};
}

async function transcribeBoxes(reader: ImageReader, boxes: Box[]): Promise<TranscribedBox[]> {
  const transcribedBoxes = [];
  for (const box of boxes) {
    transcribedBoxes.push({...box, ...(await reader.transcribeBox(box))});
  }
  return transcribedBoxes;
}

/** Reads every box, in the direction in which a sample of them has the higher confidence. */
export async function transcribeLayout(
  reader: ImageReader,
  {boxes, angle}: TextLayout,
): Promise<TranscribedLayout> {
  const remainingBoxes = [...boxes].sort((first, second) => second.width - first.width);
  // The widest fifth often holds rows of dashes or asterisks, which read the same both ways.
  const samples = remainingBoxes.splice(Math.floor(boxes.length / 5), ORIENTATION_SAMPLE_COUNT);

  const uprightSamples = await transcribeBoxes(reader, samples);
  if (getMeanConfidence(uprightSamples) < UPRIGHT_CONFIDENCE) {
    const invertedSamples = await transcribeBoxes(reader, samples.map(rotateHalfTurn));
    if (getMeanConfidence(invertedSamples) > getMeanConfidence(uprightSamples)) {
      const invertedBoxes = await transcribeBoxes(reader, remainingBoxes.map(rotateHalfTurn));
      return {boxes: [...invertedSamples, ...invertedBoxes], angle: angle + Math.PI};
    }
  }
  return {boxes: [...uprightSamples, ...(await transcribeBoxes(reader, remainingBoxes))], angle};
}
