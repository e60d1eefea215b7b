import type {onnx} from 'onnx-proto';

import {createNode, getInput, getOutput} from './onnxGraph';

type Node = onnx.INodeProto;

/** Returns a mutable view of the float initializer that is input `index` of `node`. */
export type GetConstant = (node: Node, index: number) => Float32Array;

/** Replaces a chain of operators with an algebraically equal one, and may update its constants. */
export interface RewriteRule {
  operators: string[];
  rewrite(getConstant: GetConstant, ...chain: Node[]): Node[];
}

const WEIGHTS = 1;
const BIAS = 2;

function applyAffine(values: Float32Array, scale: number, shift: number): void {
  values.set(values.map(value => scale * value + shift));
}

function readAffine(getConstant: GetConstant, multiply: Node, add: Node) {
  const [scale = 1] = getConstant(multiply, 0);
  const [shift = 0] = getConstant(add, 1);
  return {scale, shift};
}

function reconnectNode(node: Node, inputName: string, outputName: string): Node {
  return {...node, input: node.input?.with(0, inputName), output: [outputName]};
}

function hasPadding(convolution: Node): boolean {
  const pads = convolution.attribute?.find(({name}) => name === 'pads')?.ints ?? [];
  return pads.some(size => Number(size) > 0);
}

/** x * clip(x + 3, 0, 6) / 6 = x * hardSigmoid(x) */
const HARD_SWISH: RewriteRule = {
  operators: ['ScalarAdd', 'Clip', 'Mul', 'Div'],
  rewrite(_getConstant, add, clip, _multiply, divide) {
    const [input, gate] = [getInput(add, 0), getOutput(clip)];
    return [
      createNode('HardSigmoid', [input], gate, {alpha: {float: 1 / 6}, beta: {float: 0.5}}),
      createNode('Mul', [input, gate], getOutput(divide)),
    ];
  },
};

/** scale * conv(x, W, B) + shift = conv(x, scale * W, scale * B + shift) */
const AFFINE_AFTER_CONVOLUTION: RewriteRule = {
  operators: ['Conv', 'ScalarMul', 'ScalarAdd'],
  rewrite(getConstant, convolution, multiply, add) {
    const {scale, shift} = readAffine(getConstant, multiply, add);
    applyAffine(getConstant(convolution, WEIGHTS), scale, 0);
    applyAffine(getConstant(convolution, BIAS), scale, shift);
    return [reconnectNode(convolution, getInput(convolution, 0), getOutput(add))];
  },
};

/** conv(scale * x + shift, W, B) = conv(x + shift / scale, scale * W, B) */
const SCALE_BEFORE_CONVOLUTION: RewriteRule = {
  operators: ['ScalarMul', 'ScalarAdd', 'Conv'],
  rewrite(getConstant, multiply, add, convolution) {
    const {scale} = readAffine(getConstant, multiply, add);
    applyAffine(getConstant(add, 1), 1 / scale, 0);
    applyAffine(getConstant(convolution, WEIGHTS), scale, 0);
    return [reconnectNode(add, getInput(multiply, 1), getOutput(add)), convolution];
  },
};

/** conv(x + shift, W, B) = conv(x, W, B + shift * sum(W)), unless x is padded with zeros */
const SHIFT_BEFORE_CONVOLUTION: RewriteRule = {
  operators: ['ScalarAdd', 'Conv'],
  rewrite(getConstant, add, convolution) {
    if (hasPadding(convolution)) {
      return [add, convolution];
    }
    const [shift = 0] = getConstant(add, 1);
    const [weights, bias] = [getConstant(convolution, WEIGHTS), getConstant(convolution, BIAS)];
    const filterSize = weights.length / bias.length;
    bias.forEach((value, index) => {
      const filter = weights.subarray(index * filterSize, (index + 1) * filterSize);
      bias[index] = value + shift * filter.reduce((sum, weight) => sum + weight);
    });
    return [reconnectNode(convolution, getInput(add, 0), getOutput(convolution))];
  },
};

export const REWRITE_RULES = [
  HARD_SWISH,
  AFFINE_AFTER_CONVOLUTION,
  SCALE_BEFORE_CONVOLUTION,
  SHIFT_BEFORE_CONVOLUTION,
];
