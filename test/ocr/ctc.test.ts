import {decodeCtc} from '@ocr/ctc';

/** `_` in `steps` is the blank. */
function buildTimeSteps(steps: string, {probabilities = [1], spaceProbabilities = [0]} = {}) {
  return {
    codePoints: Int32Array.from([...steps.replaceAll('_', '\0')], step => step.charCodeAt(0)),
    probabilities: Float32Array.from(probabilities),
    spaceProbabilities: Float32Array.from(spaceProbabilities),
  };
}

describe('decodeCtc', () => {
  it('collapses a character that spans several steps', () => {
    expect(decodeCtc(buildTimeSteps('TTAAX')).text).toBe('TAX');
  });

  it('keeps equal characters that a blank separates', () => {
    expect(decodeCtc(buildTimeSteps('10_0')).text).toBe('100');
  });

  it('converts full-width characters to ASCII', () => {
    expect(decodeCtc(buildTimeSteps('２４．５')).text).toBe('24.5');
  });

  it('restores a probable space between letters', () => {
    const steps = buildTimeSteps('A__B', {spaceProbabilities: [0, 0.06, 0.06, 0]});

    expect(decodeCtc(steps).text).toBe('A B');
  });

  it('restores no space inside a number', () => {
    const steps = buildTimeSteps('1__2', {spaceProbabilities: [0, 0.06, 0.06, 0]});

    expect(decodeCtc(steps).text).toBe('12');
  });

  it('excludes blanks from the confidence', () => {
    expect(decodeCtc(buildTimeSteps('A_B', {probabilities: [1, 0.1, 0.5]})).confidence).toBe(0.75);
  });
});
