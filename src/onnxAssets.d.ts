declare module '*.onnx' {
  /** Metro's reference to the bundled file, which expo-asset resolves. */
  const assetModule: number;
  export default assetModule;
}
