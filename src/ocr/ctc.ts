const BLANK_CODE_POINT = 0;
/**
 * Between words the model often ranks the blank first and the space second. A space is restored
 * where its probabilities over the gap add up to this, but only beside a letter, never in a number.
 */
const MIN_SPACE_PROBABILITY = 0.1;
const LETTER = /[a-z]/i;

export interface Transcription {
  text: string;
  /** The mean probability of the characters, from 0 to 1. */
  confidence: number;
}

/** The recognition model's output; each array has one item per time step. */
interface TimeSteps {
  codePoints: Int32Array;
  probabilities: Float32Array;
  spaceProbabilities: Float32Array;
}

/** Greedy CTC decoding: collapses repeated time steps and drops blanks. */
export function decodeCtc({
  codePoints,
  probabilities,
  spaceProbabilities,
}: TimeSteps): Transcription {
  let text = '';
  let characterCount = 0;
  let probabilitySum = 0;
  let gapSpaceProbability = 0;
  codePoints.forEach((codePoint, step) => {
    if (codePoint === BLANK_CODE_POINT) {
      gapSpaceProbability += spaceProbabilities[step] ?? 0;
    } else if (codePoint !== codePoints[step - 1]) {
      const character = String.fromCodePoint(codePoint);
      const startsWord =
        gapSpaceProbability >= MIN_SPACE_PROBABILITY && LETTER.test(text.slice(-1) + character);
      text += startsWord ? ` ${character}` : character;
      characterCount += 1;
      probabilitySum += probabilities[step] ?? 0;
      gapSpaceProbability = 0;
    }
  });
  return {
    // NFKC, because the dictionary also has full-width forms of ASCII characters.
    text: text.normalize('NFKC').replace(/ +/g, ' ').trim(),
    confidence: probabilitySum / Math.max(1, characterCount),
  };
}
