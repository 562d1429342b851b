const ignore = (): void => undefined;

/** Resolves once the call is over, however it ended. */
export function settle(call: Promise<unknown>): Promise<void> {
  return call.then(ignore, ignore);
}
