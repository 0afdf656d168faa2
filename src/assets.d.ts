/// <reference types="nativewind/types" />

declare module '*.css';

declare module '*.svg' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.mp3' {
  const assetId: number;
  export default assetId;
}
