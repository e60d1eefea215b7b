import {onnx} from 'onnx-proto';

import {
  createFloatVector,
  createInt32Vector,
  createNode,
  createValueInfo,
  FLOAT,
  INT32,
  INT64,
  UINT8,
} from './onnxGraph';

const IR_VERSION = 9;
/** The first operator set that has AffineGrid. */
const OPSET_VERSION = 20;
/** Limits the contrast gain, so that noise in an empty area is not amplified into text. */
const MIN_CONTRAST_RANGE = 32;

/**
 * Builds the graph that resamples a rotated rectangle of a photo into the input format of both
 * networks: three planes with their contrast stretched to [-1, 1]. It reads one channel of a window
 * around the rectangle, given as (y, x, channel), and copies the result to every plane.
 */
export function buildCropModel(): onnx.ModelProto {
  return onnx.ModelProto.create({
    irVersion: IR_VERSION,
    opsetImport: [{domain: '', version: OPSET_VERSION}],
    graph: {
      name: 'crop',
      input: [
        createValueInfo('pixels', UINT8, [1, 'imageHeight', 'imageWidth', 4]),
        createValueInfo('windowStart', INT32, [3]),
        createValueInfo('windowEnd', INT32, [3]),
        createValueInfo('transform', FLOAT, [1, 2, 3]),
        createValueInfo('outputShape', INT32, [4]),
      ],
      initializer: [
        createInt32Vector('windowAxes', [1, 2, 3]),
        createFloatVector('minRange', [MIN_CONTRAST_RANGE]),
        createFloatVector('two', [2]),
        createFloatVector('one', [1]),
      ],
      node: [
        createNode('Slice', ['pixels', 'windowStart', 'windowEnd', 'windowAxes'], 'window'),
        createNode('Cast', ['window'], 'floatWindow', {to: FLOAT}),
        createNode('Transpose', ['floatWindow'], 'plane', {perm: [0, 3, 1, 2]}),
        createNode('Cast', ['outputShape'], 'shape', {to: INT64}),
        createNode('AffineGrid', ['transform', 'shape'], 'grid'),
        createNode('GridSample', ['plane', 'grid'], 'samples', {padding_mode: 'border'}),
        createNode('ReduceMin', ['samples'], 'minimum'),
        createNode('Sub', ['samples', 'minimum'], 'shiftedSamples'),
        createNode('ReduceMax', ['shiftedSamples'], 'range'),
        createNode('Max', ['range', 'minRange'], 'clampedRange'),
        createNode('Div', ['two', 'clampedRange'], 'gain'),
        createNode('Mul', ['shiftedSamples', 'gain'], 'scaledSamples'),
        createNode('Sub', ['scaledSamples', 'one'], 'normalizedSamples'),
        createNode('Expand', ['normalizedSamples', 'shape'], 'x'),
      ],
      output: [createValueInfo('x', FLOAT, [1, 3, 'outputHeight', 'outputWidth'])],
    },
  });
}
