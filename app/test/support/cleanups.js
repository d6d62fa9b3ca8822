const cleanups = [];

/** Registers a function to run after the current test, once its components are unmounted. */
export function addCleanup(cleanUp) {
  cleanups.push(cleanUp);
}

export async function runCleanups() {
  await Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp()));
}
