import {onnx} from 'onnx-proto';

export const {FLOAT, INT32, INT64, UINT8} = onnx.TensorProto.DataType;
const {AttributeType} = onnx.AttributeProto;

/** A plain number is an integer attribute. */
type AttributeValue = number | number[] | string | {float: number};

function createAttribute([name, value]: [string, AttributeValue]): onnx.IAttributeProto {
  if (typeof value === 'number') {
    return {name, type: AttributeType.INT, i: value};
  }
  if (typeof value === 'string') {
    return {name, type: AttributeType.STRING, s: Buffer.from(value)};
  }
  if (Array.isArray(value)) {
    return {name, type: AttributeType.INTS, ints: value};
  }
  return {name, type: AttributeType.FLOAT, f: value.float};
}

export function createNode(
  opType: string,
  inputNames: string[],
  outputName: string,
  attributes: Record<string, AttributeValue> = {},
): onnx.NodeProto {
  return onnx.NodeProto.create({
    opType,
    input: inputNames,
    output: [outputName],
    attribute: Object.entries(attributes).map(createAttribute),
  });
}

export function createFloatVector(name: string, values: number[]): onnx.ITensorProto {
  return {name, dataType: FLOAT, dims: [values.length], floatData: values};
}

export function createInt32Vector(name: string, values: number[]): onnx.ITensorProto {
  return {name, dataType: INT32, dims: [values.length], int32Data: values};
}

export function createInt64Vector(name: string, values: number[]): onnx.ITensorProto {
  return {name, dataType: INT64, dims: [values.length], int64Data: values};
}

/** Declares a graph input or output. A string in `shape` names a dynamic dimension. */
export function createValueInfo(
  name: string,
  elemType: onnx.TensorProto.DataType,
  shape: (number | string)[],
): onnx.IValueInfoProto {
  const dim = shape.map(size => (typeof size === 'string' ? {dimParam: size} : {dimValue: size}));
  return {name, type: {tensorType: {elemType, shape: {dim}}}};
}

export function getGraph(model: onnx.ModelProto): onnx.GraphProto {
  if (!(model.graph instanceof onnx.GraphProto)) {
    throw new Error('model.graph is missing');
  }
  return model.graph;
}

export function getInput(node: onnx.INodeProto, index: number): string {
  return node.input?.[index] ?? '';
}

export function getOutput(node: onnx.INodeProto): string {
  return node.output?.[0] ?? '';
}
