import type {onnx} from 'onnx-proto';

import {
  createFloatVector,
  createInt64Vector,
  createNode,
  createValueInfo,
  getGraph,
  INT32,
} from './onnxGraph';
import {simplifyBackbone} from './simplifyBackbone';
import {readSourceModel} from './sourceFiles';

const PROBABILITY_MAP = 'sigmoid_0.tmp_0';
const TEXT_PROBABILITY_THRESHOLD = 0.3;

/**
 * Builds the text detector with a run-length encoded output. `runEdges` holds a (y, x) pair for the
 * start and for the exclusive end of each horizontal run of text pixels, in row-major order.
 */
export function buildDetectionModel(): onnx.ModelProto {
  const model = readSourceModel('ch_PP-OCRv4_det_infer.onnx');
  const graph = getGraph(model);
  simplifyBackbone(graph);
  graph.initializer.push(
    createFloatVector('threshold', [TEXT_PROBABILITY_THRESHOLD]),
    createInt64Vector('leftPadding', [0, 1, 0, 0]),
    createInt64Vector('rightPadding', [0, 0, 0, 1]),
  );
  graph.node.push(
    createNode('Squeeze', [PROBABILITY_MAP], 'probabilities', {axes: [0, 1]}),
    createNode('Pad', ['probabilities', 'rightPadding'], 'currentProbabilities'),
    createNode('Pad', ['probabilities', 'leftPadding'], 'previousProbabilities'),
    createNode('Greater', ['currentProbabilities', 'threshold'], 'isText'),
    createNode('Greater', ['previousProbabilities', 'threshold'], 'isPreviousText'),
    createNode('Xor', ['isText', 'isPreviousText'], 'isEdge'),
    createNode('NonZero', ['isEdge'], 'edgeIndexes'),
    createNode('Transpose', ['edgeIndexes'], 'edgePairs', {perm: [1, 0]}),
    createNode('Cast', ['edgePairs'], 'runEdges', {to: INT32}),
  );
  graph.output = [createValueInfo('runEdges', INT32, ['edgeCount', 2])];
  return model;
}
