import { createClient } from '../client';
import { createFrameReader, createFrameWriter } from './frames';
import { WebViewLink } from './webview-link';

const INPUT = { text: '1+1', locale: 'en', angle: 'deg', places: 50 };
const DONE = { state: 'done', output: 'x', ms: 1 };
const failed = (code) => ({ state: 'failed', failure: { code } });

let link, startJob;

/** Mounts a stand-in for the page that the link is asking for. */
function mount() {
  const page = link.page();
  const heard = [];
  page.attach(createFrameReader((message) => heard.push(message.job?.id ?? message.kind)));
  return { heard, say: createFrameWriter(page.receive), die: page.died };
}

function mountReady() {
  link.open();
  const page = mount();
  page.say({ kind: 'ready' });
  return page;
}

beforeEach(() => {
  jest.useFakeTimers();
  link = new WebViewLink();
  startJob = createClient(link);
});

test('jobs wait for the page, and one cancelled meanwhile is never sent', async () => {
  startJob('evaluate', INPUT).cancel();
  const job = startJob('evaluate', INPUT);
  const page = mount();
  expect(page.heard).toEqual([]);
  page.say({ kind: 'ready' });
  expect(page.heard).toEqual([2]);
  page.say({ kind: 'outcome', id: 2, outcome: DONE });
  expect(await job.outcome).toEqual(DONE);
});

test('Cancel settles at once; only a partial still gets through', async () => {
  const page = mountReady();
  const [onProgress, onPartial] = [jest.fn(), jest.fn()];
  const job = startJob('evaluate', INPUT, { onProgress, onPartial });
  job.cancel();
  page.say({ kind: 'progress', id: 1, fraction: 0.5 });
  page.say({ kind: 'partial', id: 1, partial: 'last' });
  page.say({ kind: 'outcome', id: 1, outcome: DONE });
  page.say({ kind: 'partial', id: 1, partial: 'too late' });
  expect(await job.outcome).toEqual({ state: 'cancelled' });
  expect(page.heard).toEqual([1, 'cancel']);
  expect(onProgress).not.toHaveBeenCalled();
  expect(onPartial.mock.calls).toEqual([['last']]);
});

test('a dead page fails its job, and is replaced when the next one starts', async () => {
  const page = mountReady();
  const job = startJob('evaluate', INPUT);
  page.die();
  expect(await job.outcome).toEqual(failed('tooLarge'));
  expect(link.page()).toBeUndefined();

  startJob('evaluate', INPUT);
  const next = mount();
  page.say({ kind: 'ready' });
  page.die();
  expect(next.heard).toEqual([]);
  next.say({ kind: 'ready' });
  expect(next.heard).toEqual([2]);
});

test('a page that never loads fails its jobs and is not mounted again', async () => {
  const job = startJob('evaluate', INPUT);
  jest.runAllTimers();
  expect(await job.outcome).toEqual(failed('internal'));
  expect(link.page()).toBeUndefined();
});

test('a page killed in the background without notice costs no new job', () => {
  const page = mountReady();
  link.suspend();
  link.resume();
  startJob('evaluate', INPUT);
  jest.advanceTimersByTime(5000);
  expect(page.heard).toEqual(['ping']);
  expect(mountReady().heard).toEqual([1]);
});

test('a page that survived the background is kept', () => {
  const page = mountReady();
  link.resume();
  link.suspend();
  jest.runAllTimers();
  link.resume();
  page.say({ kind: 'ready' });
  jest.runAllTimers();
  expect(link.page().key).toBe(1);
});
