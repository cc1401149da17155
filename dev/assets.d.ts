// Metro resolves an imported asset to a module that expo-asset turns into a URL.

declare module '*.wasm' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.jpg' {
  const assetModule: number;
  export default assetModule;
}
