declare module '*.wav' {
  /** Metro's handle on a bundled file, for expo-audio and expo-asset. */
  const asset: number;
  export default asset;
}
