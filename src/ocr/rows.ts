import {type Box, rotatePoint} from './geometry';
import {isElongated} from './textBoxes';
import {calculateWeightedMean} from './weightedMean';

/** Limits for two fragments of one row, as fractions of the smaller height. */
const MAX_VERTICAL_OFFSET = 0.55;
const MAX_HORIZONTAL_OVERLAP = 1;
/** A steeper fragment is a stamp or handwriting and says nothing about the printed rows. */
const MAX_PRINT_ANGLE = 0.2;

export interface TextFragment extends Box {
  text: string;
}

interface SlopedFragment extends TextFragment {
  /** The slope of the printed rows at this fragment. */
  slope: number;
}

/** Perspective and curled paper change the slope down the page, so near, long fragments count most. */
function estimateSlope(fragment: Box, printedBoxes: Box[]): number {
  return calculateWeightedMean(
    printedBoxes,
    box => Math.tan(box.angle),
    box => box.width ** 2 / (1 + ((box.y - fragment.y) / (3 * fragment.height)) ** 2),
  );
}

function getVerticalOffset(first: SlopedFragment, second: SlopedFragment): number {
  const expectedRise = ((first.slope + second.slope) / 2) * (second.x - first.x);
  return Math.abs(second.y - first.y - expectedRise) / Math.min(first.height, second.height);
}

function areStacked(first: Box, second: Box): boolean {
  const overlap = (first.width + second.width) / 2 - Math.abs(first.x - second.x);
  return overlap > MAX_HORIZONTAL_OVERLAP * Math.min(first.height, second.height);
}

/** Merges the best aligned pairs first, and never puts stacked fragments in one row. */
function groupIntoRows(fragments: SlopedFragment[]): SlopedFragment[][] {
  const rowByFragment = new Map(fragments.map(fragment => [fragment, [fragment]]));
  const alignedPairs = fragments
    .flatMap((first, index) =>
      fragments
        .slice(index + 1)
        .map(second => ({first, second, offset: getVerticalOffset(first, second)})),
    )
    .filter(({offset}) => offset <= MAX_VERTICAL_OFFSET)
    .sort((first, second) => first.offset - second.offset);

  for (const {first, second} of alignedPairs) {
    const firstRow = rowByFragment.get(first) ?? [];
    const secondRow = rowByFragment.get(second) ?? [];
    if (
      firstRow !== secondRow &&
      !firstRow.some(box => secondRow.some(otherBox => areStacked(box, otherBox)))
    ) {
      const row = [...firstRow, ...secondRow];
      row.forEach(fragment => rowByFragment.set(fragment, row));
    }
  }
  return [...new Set(rowByFragment.values())];
}

/** Joins `fragments` into lines in reading order. `textAngle` is the reading direction. */
export function joinIntoLines(fragments: TextFragment[], textAngle: number): string[] {
  const uprightFragments = fragments.map(fragment => ({
    ...fragment,
    ...rotatePoint(fragment, -textAngle),
    angle: fragment.angle - textAngle,
  }));
  const printedBoxes = uprightFragments.filter(
    box => isElongated(box) && Math.abs(box.angle) <= MAX_PRINT_ANGLE,
  );
  const centerX = calculateWeightedMean(
    uprightFragments,
    box => box.x,
    box => box.width,
  );
  const getRowY = (row: SlopedFragment[]) =>
    calculateWeightedMean(
      row,
      ({x, y, slope}) => y - slope * (x - centerX),
      box => box.width,
    );

  return groupIntoRows(
    uprightFragments.map(fragment => ({...fragment, slope: estimateSlope(fragment, printedBoxes)})),
  )
    .sort((first, second) => getRowY(first) - getRowY(second))
    .map(row =>
      row
        .sort((first, second) => first.x - second.x)
        .map(({text}) => text)
        .join(' '),
    );
}
