// The log goes to the system's console and nowhere else. It must hold no amounts, so never hand it
// stored text, or the error of parsing it, which quotes that text.

const TAG = '[gulf-converter]';

/** For what the network, the provider or the system can do to a correct program. */
export function logFailure(what: string, cause: unknown) {
  console.warn(`${TAG} ${what}: ${String(cause)}`);
}

/** For a mistake in the app's own code, with its stack. */
export function logBug(what: string, error: unknown) {
  console.error(`${TAG} ${what}:`, error);
}
