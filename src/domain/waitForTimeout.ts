/** A `durationMs` of 0 yields to the event loop, so that pending renders and touches can run. */
export function waitForTimeout(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
