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

/**
 * Builds the graph that resamples a rotated rectangle of a photo into the input format of both
 * networks: planar BGR in [-1, 1]. Only the window around the rectangle is converted to floats.
 */
export function buildCropModel(): onnx.ModelProto {
  return onnx.ModelProto.create({
    irVersion: IR_VERSION,
    opsetImport: [{domain: '', version: OPSET_VERSION}],
    graph: {
      name: 'crop',
      input: [
        createValueInfo('pixels', UINT8, [1, 'imageHeight', 'imageWidth', 4]),
        createValueInfo('channelIndexes', INT32, [3]),
        createValueInfo('windowStart', INT32, [2]),
        createValueInfo('windowEnd', INT32, [2]),
        createValueInfo('transform', FLOAT, [1, 2, 3]),
        createValueInfo('outputShape', INT32, [4]),
      ],
      initializer: [
        createInt32Vector('spatialAxes', [1, 2]),
        createFloatVector('byteScale', [2 / 255]),
        createFloatVector('one', [1]),
      ],
      node: [
        createNode('Slice', ['pixels', 'windowStart', 'windowEnd', 'spatialAxes'], 'window'),
        createNode('Transpose', ['window'], 'planes', {perm: [0, 3, 1, 2]}),
        createNode('Gather', ['planes', 'channelIndexes'], 'bgrBytes', {axis: 1}),
        createNode('Cast', ['bgrBytes'], 'bgrFloats', {to: FLOAT}),
        createNode('Cast', ['outputShape'], 'gridShape', {to: INT64}),
        createNode('AffineGrid', ['transform', 'gridShape'], 'grid'),
        createNode('GridSample', ['bgrFloats', 'grid'], 'samples', {padding_mode: 'border'}),
        createNode('Mul', ['samples', 'byteScale'], 'scaledSamples'),
        createNode('Sub', ['scaledSamples', 'one'], 'x'),
      ],
      output: [createValueInfo('x', FLOAT, [1, 3, 'outputHeight', 'outputWidth'])],
    },
  });
}
