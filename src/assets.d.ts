/// <reference types="nativewind/types" />

declare module '*.css';

declare module '*.svg' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
