declare module '*.png' {
  /** Metro's asset registry id. */
  const assetId: number;
  export default assetId;
}
