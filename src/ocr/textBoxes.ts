import {findConnectedComponents, type Run} from './connectedComponents';
import {alignAngle, type Box, expandBox, getBoundingBox, type Point} from './geometry';
import {calculateWeightedMean} from './weightedMean';

/** The detector marks a shrunken core of each line. This ratio restores the full outline. */
const UNCLIP_RATIO = 1.8;
const MIN_CORE_SIDE = 3;
/** The principal axis of a less elongated box says little about the direction of its text. */
const MIN_ELONGATION = 3;

export function isElongated(box: Box): boolean {
  return box.width >= MIN_ELONGATION * box.height;
}

/** Returns the direction that most text follows, modulo 180°. */
export function getDominantAngle(boxes: Box[]): number {
  const elongatedBoxes = boxes.filter(isElongated);
  const sine = calculateWeightedMean(
    elongatedBoxes,
    box => Math.sin(2 * box.angle),
    box => box.width,
  );
  const cosine = calculateWeightedMean(
    elongatedBoxes,
    box => Math.cos(2 * box.angle),
    box => box.width,
  );
  return Math.atan2(sine, cosine) / 2;
}

/** Returns the direction of the component's major axis, from its second moments. */
function getPrincipalAngle(runs: Run[]): number {
  const getLength = (run: Run) => run.endX - run.startX;
  const getCenterX = (run: Run) => (run.startX + run.endX) / 2;
  const calculateMean = (getValue: (run: Run) => number) =>
    calculateWeightedMean(runs, getValue, getLength);

  const meanX = calculateMean(getCenterX);
  const meanY = calculateMean(run => run.y);
  const varianceX = calculateMean(run => (getCenterX(run) - meanX) ** 2 + getLength(run) ** 2 / 12);
  const varianceY = calculateMean(run => (run.y - meanY) ** 2);
  const covariance = calculateMean(run => (getCenterX(run) - meanX) * (run.y - meanY));
  return Math.atan2(2 * covariance, varianceX - varianceY) / 2;
}

function getOutline(runs: Run[]): Point[] {
  return runs.flatMap(({y, startX, endX}) => [
    {x: startX, y},
    {x: endX, y: y + 1},
  ]);
}

/** Returns a box around each piece of text in the detector's output, in mask coordinates. */
export function findTextBoxes(runEdges: Int32Array): Box[] {
  const components = findConnectedComponents(runEdges).map(runs => {
    const outline = getOutline(runs);
    return {outline, core: getBoundingBox(outline, getPrincipalAngle(runs))};
  });
  const dominantAngle = getDominantAngle(components.map(({core}) => core));
  return components
    .map(({outline, core}) =>
      isElongated(core)
        ? {...core, angle: alignAngle(core.angle, dominantAngle)}
        : getBoundingBox(outline, dominantAngle),
    )
    .filter(core => Math.min(core.width, core.height) >= MIN_CORE_SIDE)
    .map(core =>
      expandBox(core, (UNCLIP_RATIO * core.width * core.height) / (2 * (core.width + core.height))),
    );
}
