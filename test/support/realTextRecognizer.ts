// onnxruntime-node checks its own output with `instanceof Float32Array`, which fails inside Jest's
// sandbox because the addon creates arrays in the outer realm. So Node itself loads the package.
jest.mock('onnxruntime-node', () =>
  process.getBuiltinModule('node:module').createRequire(__filename)('onnxruntime-node'),
);

export {createNodeTextRecognizer as createRealTextRecognizer} from '../../dev/node/nodeTextRecognizer';
