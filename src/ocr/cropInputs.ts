import type {InferenceSession, TensorConstructor} from 'onnxruntime-common';

import {type Box, getBoundingBox, getCorners, rotatePoint, type Size} from './geometry';
import type {DecodedImage} from './OcrRuntime';

/** Returns the whole pixels that cover `length` around `center`: at least one, within `limit`. */
function getPixelRange(center: number, length: number, limit: number) {
  const start = Math.min(Math.max(Math.floor(center - length / 2), 0), limit - 1);
  const end = Math.max(Math.min(Math.ceil(center + length / 2), limit), start + 1);
  return {start, end, center: (start + end) / 2, length: end - start};
}

/** Returns the inputs with which the crop model resamples `box` of `image` to `outputSize`. */
export function createCropInputs(
  Tensor: TensorConstructor,
  image: DecodedImage,
  box: Box,
  outputSize: Size,
): InferenceSession.FeedsType {
  const bounds = getBoundingBox(getCorners(box), 0);
  const columns = getPixelRange(bounds.x, bounds.width, image.width);
  const rows = getPixelRange(bounds.y, bounds.height, image.height);
  const widthVector = rotatePoint({x: box.width, y: 0}, box.angle);
  const heightVector = rotatePoint({x: 0, y: box.height}, box.angle);
  // Maps the output to the window; the coordinates of both run from -1 to 1.
  const transform = [
    ...[widthVector.x, heightVector.x, 2 * (box.x - columns.center)].map(x => x / columns.length),
    ...[widthVector.y, heightVector.y, 2 * (box.y - rows.center)].map(y => y / rows.length),
  ];
  // Green approximates luminance, and one channel resamples three times as fast as three.
  const channelIndex = image.pixelFormat.indexOf('G');
  return {
    pixels: new Tensor('uint8', image.pixels, [1, image.height, image.width, 4]),
    windowStart: new Tensor('int32', [rows.start, columns.start, channelIndex]),
    windowEnd: new Tensor('int32', [rows.end, columns.end, channelIndex + 1]),
    transform: new Tensor('float32', transform, [1, 2, 3]),
    outputShape: new Tensor('int32', [1, 3, outputSize.height, outputSize.width]),
  };
}
