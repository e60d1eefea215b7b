import type {onnx} from 'onnx-proto';

import {createNode} from './onnxGraph';

type Node = onnx.INodeProto;

/** Replaces a chain of operators by an equivalent one. `rewrite` returns null to keep the chain. */
interface RewriteRule {
  opTypes: string[];
  rewrite(...chain: Node[]): Node[] | null;
}

function getInput(node: Node, index: number): string {
  return node.input?.[index] ?? '';
}

function getOutput(node: Node): string {
  return node.output?.[0] ?? '';
}

function copyConvolution(convolution: Node, input: string[], outputName: string): Node {
  return {opType: 'Conv', attribute: convolution.attribute, input, output: [outputName]};
}

function isPointwise(convolution: Node): boolean {
  const kernelShape = convolution.attribute?.find(({name}) => name === 'kernel_shape');
  return kernelShape?.ints?.every(size => Number(size) === 1) ?? false;
}

/** x * clip(x + 3, 0, 6) / 6 = x * hardSigmoid(x) */
const HARD_SWISH: RewriteRule = {
  opTypes: ['Add', 'Clip', 'Mul', 'Div'],
  rewrite(add, clip, _multiply, divide) {
    const input = getInput(add, 0);
    return [
      createNode('HardSigmoid', [input], getOutput(clip), {
        alpha: {float: 1 / 6},
        beta: {float: 0.5},
      }),
      createNode('Mul', [input, getOutput(clip)], getOutput(divide)),
    ];
  },
};

/** scale * conv(x, W, B) + shift = conv(x, scale * W, scale * B + shift) */
const AFFINE_AFTER_CONVOLUTION: RewriteRule = {
  opTypes: ['Conv', 'Mul', 'Add'],
  rewrite(convolution, multiply, add) {
    const [scale, shift, output] = [getInput(multiply, 0), getInput(add, 1), getOutput(add)];
    const [weights, scaledBias, bias] = [`${output}/W`, `${output}/scaledB`, `${output}/B`];
    return [
      createNode('Mul', [getInput(convolution, 1), scale], weights),
      createNode('Mul', [getInput(convolution, 2), scale], scaledBias),
      createNode('Add', [scaledBias, shift], bias),
      copyConvolution(convolution, [getInput(convolution, 0), weights, bias], output),
    ];
  },
};

/** Without padding: conv(scale * x + shift, W, B) = conv(x, scale * W, B + shift * sum(W)) */
const AFFINE_BEFORE_POINTWISE_CONVOLUTION: RewriteRule = {
  opTypes: ['Mul', 'Add', 'Conv'],
  rewrite(multiply, add, convolution) {
    if (!isPointwise(convolution)) {
      return null;
    }
    const [scale, shift, prefix] = [getInput(multiply, 0), getInput(add, 1), getOutput(add)];
    const [weights, weightSums, offset, bias] = [
      `${prefix}/W`,
      `${prefix}/sumW`,
      `${prefix}/offset`,
      `${prefix}/B`,
    ];
    return [
      createNode('Mul', [getInput(convolution, 1), scale], weights),
      createNode('ReduceSum', [getInput(convolution, 1)], weightSums, {
        axes: [1, 2, 3],
        keepdims: 0,
      }),
      createNode('Mul', [weightSums, shift], offset),
      createNode('Add', [getInput(convolution, 2), offset], bias),
      copyConvolution(convolution, [getInput(multiply, 1), weights, bias], getOutput(convolution)),
    ];
  },
};

/** With zero padding: conv(scale * x + shift, W, B) = conv(x + shift / scale, scale * W, B) */
const AFFINE_BEFORE_PADDED_CONVOLUTION: RewriteRule = {
  opTypes: ['Mul', 'Add', 'Conv'],
  rewrite(multiply, add, convolution) {
    const [scale, shift, shiftedInput] = [getInput(multiply, 0), getInput(add, 1), getOutput(add)];
    const [weights, offset] = [`${shiftedInput}/W`, `${shiftedInput}/offset`];
    return [
      createNode('Div', [shift, scale], offset),
      createNode('Add', [getInput(multiply, 1), offset], shiftedInput),
      createNode('Mul', [getInput(convolution, 1), scale], weights),
      copyConvolution(
        convolution,
        [shiftedInput, weights, getInput(convolution, 2)],
        getOutput(convolution),
      ),
    ];
  },
};

/** Returns true when the output of each node of `chain` is read by the next node and no other. */
function isIsolatedChain(chain: Node[], nodes: Node[]): boolean {
  return chain.slice(0, -1).every((producer, index) => {
    const consumers = nodes.filter(node => node.input?.includes(getOutput(producer)));
    return consumers.length === 1 && consumers[0] === chain[index + 1];
  });
}

/** Moves the nodes that do not depend on the image to the front, so that chains are contiguous. */
function hoistConstants(nodes: Node[]): Node[] {
  const constantNames = new Set<string>();
  for (const node of nodes) {
    if (node.input?.every(name => constantNames.has(name))) {
      constantNames.add(getOutput(node));
    }
  }
  const isConstant = (node: Node) => constantNames.has(getOutput(node));
  return [...nodes.filter(isConstant), ...nodes.filter(node => !isConstant(node))];
}

function applyRule(nodes: Node[], {opTypes, rewrite}: RewriteRule): Node[] {
  const rewrittenNodes = hoistConstants(nodes);
  for (let index = nodes.length - opTypes.length; index >= 0; index--) {
    const chain = rewrittenNodes.slice(index, index + opTypes.length);
    const isMatch = opTypes.every((opType, offset) => chain[offset]?.opType === opType);
    if (isMatch && isIsolatedChain(chain, rewrittenNodes)) {
      rewrittenNodes.splice(index, chain.length, ...(rewrite(...chain) ?? chain));
    }
  }
  return rewrittenNodes;
}

function removeUnusedConstants(nodes: Node[]): Node[] {
  const inputNames = new Set(nodes.flatMap(node => node.input));
  return nodes.filter(node => node.opType !== 'Constant' || inputNames.has(getOutput(node)));
}

/**
 * Rewrites the backbone into an algebraically equal form. As exported, eight element-wise passes
 * follow each convolution; at most three remain. The stored weights are unchanged: the runtime
 * folds the arithmetic on them when it loads the graph.
 */
export function simplifyBackbone(graph: onnx.GraphProto): void {
  const rules = [
    HARD_SWISH,
    AFFINE_AFTER_CONVOLUTION,
    AFFINE_BEFORE_POINTWISE_CONVOLUTION,
    AFFINE_BEFORE_PADDED_CONVOLUTION,
  ];
  graph.node = removeUnusedConstants(rules.reduce(applyRule, graph.node));
}
