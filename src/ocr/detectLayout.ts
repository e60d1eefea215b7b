import {alignAngle, type Box, expandBox, getBoundingBox, getCorners, type Size} from './geometry';
import type {ImageReader} from './imageReader';
import {getDominantAngle} from './textBoxes';
import {calculateWeightedMean} from './weightedMean';

/** A pixel count instead of a side length, so that a long receipt keeps its text legible. */
const DETECTION_PIXEL_COUNT = 400_000;
const MAX_DETECTION_SCALE = 2;
/** Detection is repeated on the text region when it is tilted or can be magnified this much. */
const MAX_TILT = (10 * Math.PI) / 180;
const MIN_MAGNIFICATION = 1.4;
const REGION_MARGIN_LINE_COUNT = 2;

export interface TextLayout {
  boxes: Box[];
  /** The reading direction. It may be off by 180°, which detection cannot tell. */
  angle: number;
}

function getDetectionScale({width, height}: Size, pixelCount = DETECTION_PIXEL_COUNT): number {
  return Math.min(MAX_DETECTION_SCALE, Math.sqrt(pixelCount / (width * height)));
}

function getTextRegion({boxes, angle}: TextLayout): Box {
  const lineHeight = calculateWeightedMean(
    boxes,
    box => box.height,
    box => box.width,
  );
  const bounds = getBoundingBox(boxes.flatMap(getCorners), angle);
  return expandBox(bounds, REGION_MARGIN_LINE_COUNT * lineHeight);
}

async function detectInRegion(
  reader: ImageReader,
  region: Box,
  pixelCount?: number,
): Promise<TextLayout> {
  const boxes = await reader.detectBoxes(region, getDetectionScale(region, pixelCount));
  return {boxes, angle: alignAngle(getDominantAngle(boxes), region.angle)};
}

export async function detectLayout(
  reader: ImageReader,
  {width, height}: Size,
): Promise<TextLayout> {
  const frame = {x: width / 2, y: height / 2, width, height, angle: 0};
  const layout = await detectInRegion(reader, frame);
  if (layout.boxes.length === 0) {
    return layout;
  }
  const region = getTextRegion(layout);
  const magnification = getDetectionScale(region) / getDetectionScale(frame);
  const isAdequate = Math.abs(layout.angle) <= MAX_TILT && magnification < MIN_MAGNIFICATION;
  return isAdequate ? layout : detectInRegion(reader, region);
}

/** Detects the text of a non-empty `layout` again with twice the pixels. */
export function refineLayout(reader: ImageReader, layout: TextLayout): Promise<TextLayout> {
  return detectInRegion(reader, getTextRegion(layout), 2 * DETECTION_PIXEL_COUNT);
}
