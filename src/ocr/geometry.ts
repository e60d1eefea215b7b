export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle centred on (x, y). Its width runs along `angle`, in radians clockwise from +x. */
export interface Box extends Point, Size {
  angle: number;
}

export function rotatePoint({x, y}: Point, angle: number): Point {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return {x: x * cosine - y * sine, y: x * sine + y * cosine};
}

/** Converts `offset`, measured from the centre of `box` along its sides, to image coordinates. */
export function toImagePoint(box: Box, offset: Point): Point {
  const {x, y} = rotatePoint(offset, box.angle);
  return {x: box.x + x, y: box.y + y};
}

export function getCorners(box: Box): Point[] {
  const [x, y] = [box.width / 2, box.height / 2];
  return [
    {x: -x, y: -y},
    {x, y: -y},
    {x, y},
    {x: -x, y},
  ].map(offset => toImagePoint(box, offset));
}

/** Returns the smallest box at `angle` that contains `points`. */
export function getBoundingBox(points: Point[], angle: number): Box {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const x = point.x * cosine + point.y * sine;
    const y = point.y * cosine - point.x * sine;
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const center = rotatePoint({x: (left + right) / 2, y: (top + bottom) / 2}, angle);
  return {...center, width: right - left, height: bottom - top, angle};
}

export function expandBox(box: Box, margin: number): Box {
  return {...box, width: box.width + 2 * margin, height: box.height + 2 * margin};
}

/** Returns `angle` turned by a multiple of 180° to lie within 90° of `referenceAngle`. */
export function alignAngle(angle: number, referenceAngle: number): number {
  return angle - Math.PI * Math.round((angle - referenceAngle) / Math.PI);
}

/** Scales `size` down, never up, until its longer side is at most `maxSide`. */
export function limitSize({width, height}: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
