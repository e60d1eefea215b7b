import {joinIntoLines} from '@ocr/rows';

function buildFragment(text: string, x: number, y: number, angle = 0) {
  return {text, x, y, angle, width: 100, height: 20};
}

describe('joinIntoLines', () => {
  it('orders fragments from top to bottom and from left to right', () => {
    const fragments = [
      buildFragment('24.50', 400, 52),
      buildFragment('Total', 0, 50),
      buildFragment('Market', 200, 0),
    ];

    expect(joinIntoLines(fragments, 0)).toEqual(['Market', 'Total 24.50']);
  });

  it('follows the slope of the text to the amount of a row', () => {
    const fragments = [
      buildFragment('Total', 0, 0, 0.06),
      buildFragment('24.50', 400, 24, 0.06),
      buildFragment('Cash', 0, 24, 0.06),
      buildFragment('30.00', 400, 48, 0.06),
    ];

    expect(joinIntoLines(fragments, 0)).toEqual(['Total 24.50', 'Cash 30.00']);
  });

  it('does not merge two rows through a fragment between them', () => {
    const fragments = [
      buildFragment('Total', 0, 0),
      buildFragment('24.50', 400, 9),
      buildFragment('Cash', 0, 19),
    ];

    expect(joinIntoLines(fragments, 0)).toEqual(['Total 24.50', 'Cash']);
  });
});
