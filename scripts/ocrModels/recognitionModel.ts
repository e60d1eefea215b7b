import type {onnx} from 'onnx-proto';

import {createInt32Vector, createNode, createValueInfo, FLOAT, getGraph, INT32} from './onnxGraph';
import {simplifyBackbone} from './simplifyBackbone';
import {readSourceFile, readSourceModel} from './sourceFiles';

const CLASS_PROBABILITIES = 'softmax_11.tmp_0';
const CLASS_AXIS = 2;

/** Returns the code point of each class: 0 for the CTC blank, the dictionary, then the space. */
function readClassCodePoints(): number[] {
  const dictionary = readSourceFile('ppocr_keys_v1.txt').toString('utf8').split('\n');
  return ['\0', ...dictionary, ' '].map(character => character.codePointAt(0) ?? 0);
}

/**
 * Builds the line recogniser with its dictionary inside. For each time step it outputs the most
 * probable character, its probability and that of a space, instead of 6,625 class scores.
 */
export function buildRecognitionModel(): onnx.ModelProto {
  const model = readSourceModel('ch_PP-OCRv4_rec_infer.onnx');
  const graph = getGraph(model);
  simplifyBackbone(graph);
  const codePoints = readClassCodePoints();
  graph.initializer.push(
    createInt32Vector('dictionary', codePoints),
    createInt32Vector('spaceClassIndex', [codePoints.length - 1]),
  );
  graph.node.push(
    createNode('ArgMax', [CLASS_PROBABILITIES], 'classIndexes', {axis: CLASS_AXIS, keepdims: 0}),
    createNode('Gather', ['dictionary', 'classIndexes'], 'codePoints'),
    createNode('Gather', [CLASS_PROBABILITIES, 'spaceClassIndex'], 'spaceProbabilities', {
      axis: CLASS_AXIS,
    }),
    createNode('ReduceMax', [CLASS_PROBABILITIES], 'probabilities', {
      axes: [CLASS_AXIS],
      keepdims: 0,
    }),
  );
  graph.output = [
    createValueInfo('codePoints', INT32, ['batchSize', 'stepCount']),
    createValueInfo('probabilities', FLOAT, ['batchSize', 'stepCount']),
    createValueInfo('spaceProbabilities', FLOAT, ['batchSize', 'stepCount', 1]),
  ];
  return model;
}
