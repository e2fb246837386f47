declare module '*.png' {
  /** Metro's asset registry id. */
  const assetId: number;
  export default assetId;
}

declare module '*.zip' {
  const assetId: number;
  export default assetId;
}
