import { spend, withProgress } from '@/utils/meter';

import { handlers } from '../jobs';
import { ValueCache } from '../jobs/value-cache';
import { serveJob } from './serve-job';

beforeEach(() => jest.useFakeTimers());

function serve(handler, isCancelled = () => false) {
  const events = [];
  handlers.trial = handler;
  serveJob(
    { id: 1, type: 'trial' },
    { cache: new ValueCache(), post: (event) => events.push(event), isCancelled },
  );
  return events.map(
    (event) =>
      event.partial ?? event.fraction ?? event.outcome.failure?.code ?? event.outcome.state,
  );
}

/** Works for `ms` milliseconds, with a partial and a progress report in each. */
const busy = (ms) => (_, context) =>
  withProgress((report) => {
    for (let now = 1; now <= ms; now++) {
      context.partial(`at ${now}`);
      report(now / ms);
      jest.advanceTimersByTime(1);
      spend(1e6);
    }
  });

test('reports are throttled, and the last partial is never lost', () => {
  expect(serve(busy(125))).toEqual(['at 50', 0.4, 'at 100', 0.8, 'at 125', 'done']);
});

test('a short job never looks for a Cancel', () => {
  const isCancelled = jest.fn();
  serve(busy(140), isCancelled);
  expect(isCancelled).not.toHaveBeenCalled();
});

test('Cancel stops the job after its latest partial', () => {
  expect(serve(busy(1000), () => true)).toEqual([
    'at 50',
    0.05,
    'at 100',
    0.1,
    'at 150',
    0.15,
    'cancelled',
  ]);
});

test('a refused allocation is tooLarge, and a fault is internal', () => {
  expect(serve(() => new Uint8Array(2 ** 53))).toEqual(['tooLarge']);
  expect(serve(() => null.digits)).toEqual(['internal']);
});
