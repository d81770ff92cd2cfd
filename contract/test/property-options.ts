/** The fixed seed makes every run of a property test reproducible. */
export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };
