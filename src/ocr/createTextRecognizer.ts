import type {RecognizedText, TextRecognizer} from '@services/TextRecognizer';

import {detectLayout, refineLayout} from './detectLayout';
import {createImageReader} from './imageReader';
import {createModelRunner, type ModelRunner} from './modelRunner';
import type {DecodedImage, OcrRuntime} from './OcrRuntime';
import {joinIntoLines} from './rows';
import {getMeanConfidence, type TranscribedLayout, transcribeLayout} from './transcribeLayout';

/** Below this, the detector has probably merged lines of small print into unreadable boxes. */
const MIN_PAGE_CONFIDENCE = 0.85;
const MIN_BOX_CONFIDENCE = 0.5;

async function transcribeImage(
  runner: ModelRunner,
  image: DecodedImage,
): Promise<TranscribedLayout> {
  const reader = createImageReader(runner, image);
  const page = await transcribeLayout(reader, await detectLayout(reader, image));
  const confidence = getMeanConfidence(page.boxes);
  if (page.boxes.length === 0 || confidence >= MIN_PAGE_CONFIDENCE) {
    return page;
  }
  const refinedPage = await transcribeLayout(reader, await refineLayout(reader, page));
  return getMeanConfidence(refinedPage.boxes) > confidence ? refinedPage : page;
}

function extractText({boxes, angle}: TranscribedLayout): RecognizedText {
  const legibleBoxes = boxes.filter(box => box.text !== '' && box.confidence >= MIN_BOX_CONFIDENCE);
  return {lines: joinIntoLines(legibleBoxes, angle), confidence: getMeanConfidence(legibleBoxes)};
}

/** The models occupy memory only while `recognize` runs. */
export function createTextRecognizer(runtime: OcrRuntime): TextRecognizer {
  return {
    async recognize(imageUri, signal) {
      const runner = createModelRunner(runtime, signal);
      try {
        const [image] = await Promise.all([
          runtime.decodeImage(imageUri),
          runner.loadModel('detection'),
        ]);
        return extractText(await transcribeImage(runner, image));
      } finally {
        await runner.releaseModels();
      }
    },
  };
}
