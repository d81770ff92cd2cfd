/** Metro turns an image into an asset reference. */
declare module '*.svg' {
  const assetId: number;
  export default assetId;
}
