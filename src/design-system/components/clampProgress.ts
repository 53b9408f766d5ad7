/** Limits `progress` to the range 0 to 1; NaN gives 0. */
export function clampProgress(progress: number): number {
  'worklet';
  return progress > 0 ? Math.min(progress, 1) : 0;
}
