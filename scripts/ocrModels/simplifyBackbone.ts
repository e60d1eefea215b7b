import type {onnx} from 'onnx-proto';

import {getInput, getOutput} from './onnxGraph';
import {type GetConstant, REWRITE_RULES, type RewriteRule} from './rewriteRules';

function convertConstantsToInitializers(graph: onnx.GraphProto): void {
  for (const node of graph.node.filter(({opType}) => opType === 'Constant')) {
    const tensor = {...node.attribute?.[0]?.t, name: getOutput(node)};
    // The copy has a buffer of its own, which a Float32Array can view.
    graph.initializer.push({...tensor, rawData: tensor.rawData && new Uint8Array(tensor.rawData)});
  }
  graph.node = graph.node.filter(({opType}) => opType !== 'Constant');
}

/** Returns the operator of `node`, prefixed with `Scalar` when it adds or multiplies by a number. */
function describeOperator(graph: onnx.GraphProto, node: onnx.INodeProto): string {
  const hasScalarOperand = graph.initializer.some(
    ({name, dims}) => node.input?.includes(name ?? '') && dims?.every(size => Number(size) === 1),
  );
  const isArithmetic = node.opType === 'Add' || node.opType === 'Mul';
  return `${isArithmetic && hasScalarOperand ? 'Scalar' : ''}${node.opType}`;
}

/** Returns true when the output of each node of `chain` is read by the next node and no other. */
function isIsolatedChain(graph: onnx.GraphProto, chain: onnx.INodeProto[]): boolean {
  return chain.slice(0, -1).every((producer, index) => {
    const consumers = graph.node.filter(node => node.input?.includes(getOutput(producer)));
    return consumers.length === 1 && consumers[0] === chain[index + 1];
  });
}

function applyRule(graph: onnx.GraphProto, {operators, rewrite}: RewriteRule): void {
  const getConstant: GetConstant = (node, index) => {
    const rawData = graph.initializer.find(({name}) => name === getInput(node, index))?.rawData;
    if (!rawData) {
      throw new Error(`input ${index} of node ${node.name} must be an initializer`);
    }
    return new Float32Array(rawData.buffer);
  };
  for (let index = graph.node.length - operators.length; index >= 0; index--) {
    const chain = graph.node.slice(index, index + operators.length);
    const isMatch = chain.every(
      (node, offset) => describeOperator(graph, node) === operators[offset],
    );
    if (isMatch && isIsolatedChain(graph, chain)) {
      graph.node.splice(index, chain.length, ...rewrite(getConstant, ...chain));
    }
  }
}

/**
 * As exported, each convolution of the backbone is followed by eight element-wise passes over its
 * output. Folding them into the neighbouring convolutions leaves two or three.
 */
export function simplifyBackbone(graph: onnx.GraphProto): void {
  convertConstantsToInitializers(graph);
  for (const rule of REWRITE_RULES) {
    applyRule(graph, rule);
  }
  const inputNames = new Set(graph.node.flatMap(node => node.input));
  graph.initializer = graph.initializer.filter(({name}) => inputNames.has(name));
}
