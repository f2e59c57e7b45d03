declare module '*.svg' {
  /** Metro's asset id. */
  const asset: number;
  export default asset;
}
