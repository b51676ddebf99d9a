/**
 * Arithmetic is synchronous and reports its work to the meter of whoever started it. A meter
 * stops the work by throwing, which is how Cancel and the preview budget are both made.
 */
export interface Meter {
  /** One unit is roughly a nanosecond of work on a desktop core with a JIT. */
  spend(units: number): void;
  progress(fraction: number): void;
}

type Report = (fraction: number) => void;

const ignore: Report = () => {};

let meter: Meter = { spend: ignore, progress: ignore };
let report: Report = ignore;

function reportingTo<T>(next: Report, work: () => T): T {
  const outer = report;
  report = next;
  try {
    return work();
  } finally {
    report = outer;
  }
}

export function withMeter<T>(next: Meter, work: () => T): T {
  const outer = meter;
  meter = next;
  try {
    return reportingTo((fraction) => next.progress(fraction), work);
  } finally {
    meter = outer;
  }
}

/** What the app's own thread can do between two keystrokes. */
const KEYSTROKE_UNITS = 2_000_000;

/** A meter that throws `overrun()` once its work would be felt as a delay. */
export function keystrokeMeter(overrun: () => Error): Meter {
  let left = KEYSTROKE_UNITS;
  return {
    spend(units) {
      left -= units;
      if (!(left > 0)) throw overrun();
    },
    progress: ignore,
  };
}

/** Call this in every loop that can run long. */
export function spend(units: number): void {
  meter.spend(units);
}

/** Runs work that reports its own progress from 0 to 1; whatever it calls stays silent. */
export function withProgress<T>(work: (report: Report) => T): T {
  const own = report;
  return reportingTo(ignore, () => work(own));
}

/** Runs work whose progress fills the range `from`..`to` of the caller's. */
export function stage<T>(from: number, to: number, work: () => T): T {
  const outer = report;
  return reportingTo((fraction) => outer(from + (to - from) * fraction), work);
}
