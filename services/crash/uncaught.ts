/** How long a fatal error waits for its report to be written. */
const LONGEST_WAIT_MS = 1000;

/** Passes each uncaught error to `record`, then to React Native, which ends the app on a fatal one. */
export function watchUncaught(record: (thrown: unknown) => Promise<void>): void {
  const handOver = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((thrown, fatal) => {
    const timeout = new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS));
    void Promise.race([record(thrown), timeout]).finally(() => handOver(thrown, fatal));
  });
}
