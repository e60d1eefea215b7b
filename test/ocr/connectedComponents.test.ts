import {findConnectedComponents} from '@ocr/connectedComponents';

function encodeRuns(...runs: [y: number, startX: number, endX: number][]) {
  return Int32Array.from(runs.flatMap(([y, startX, endX]) => [y, startX, y, endX]));
}

describe('findConnectedComponents', () => {
  it('merges two runs that a lower run touches', () => {
    expect(findConnectedComponents(encodeRuns([0, 0, 2], [0, 6, 8], [1, 1, 7]))).toHaveLength(1);
  });

  it('separates runs with an empty row between them', () => {
    expect(findConnectedComponents(encodeRuns([0, 0, 8], [2, 0, 8]))).toHaveLength(2);
  });

  it('separates runs that meet only at a corner', () => {
    expect(findConnectedComponents(encodeRuns([0, 0, 4], [1, 4, 8]))).toHaveLength(2);
  });
});
