export function watchUncaught(record: (thrown: unknown) => Promise<void>): void {
  // An event with no error is the browser's own remark, such as a ResizeObserver's.
  window.addEventListener('error', ({ error }) => error && void record(error));
  window.addEventListener('unhandledrejection', ({ reason }) => void record(reason));
}
