/** Returns fast-check parameters. FUZZ_SEED replaces the fixed seed, and FUZZ_RUN_FACTOR multiplies `runCount`. */
export function getRunParameters(runCount) {
  return {
    seed: Number(process.env.FUZZ_SEED ?? 1),
    numRuns: runCount * Number(process.env.FUZZ_RUN_FACTOR ?? 1),
  };
}
