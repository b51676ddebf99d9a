import { act, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { startJob } from '@/services/engine';
import { createFrameWriter } from '@/services/engine/transport/frames';

import { EngineHost } from './EngineHost';

const mockPost = jest.fn();

jest.unmock('@/services/engine/transport');
jest.mock('react-native-webview', () => ({
  WebView: class extends jest.requireActual('react').Component {
    postMessage = mockPost;
    render = () => null;
  },
}));

const INPUT = { text: '2^100000', locale: 'en', angle: 'deg', places: 50 };
const webView = () => screen.UNSAFE_queryByType(WebView)?.props;

function loadPage() {
  createFrameWriter((data) => webView().onMessage({ nativeEvent: { data } }))({ kind: 'ready' });
}

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  '%s fails the job, and the next one gets a new WebView',
  async (death) => {
    render(<EngineHost />);
    loadPage();
    const job = startJob('evaluate', INPUT);
    act(() => webView()[death]());
    expect(await job.outcome).toEqual({ state: 'failed', failure: { code: 'tooLarge' } });
    expect(webView()).toBeUndefined();

    mockPost.mockClear();
    act(() => void startJob('evaluate', INPUT));
    loadPage();
    expect(mockPost.mock.calls).toEqual([[expect.stringContaining('2^100000')]]);
  },
);

test('unmounting the WebView posts nothing to it', () => {
  render(<EngineHost />);
  loadPage();
  mockPost.mockClear();
  act(() => webView().onRenderProcessGone());
  expect(mockPost).not.toHaveBeenCalled();
});

test('the WebView loads its own page and no other', () => {
  render(<EngineHost />);
  const { source, onShouldStartLoadWithRequest: allows } = webView();
  expect(allows({ url: source.baseUrl })).toBe(true);
  expect(allows({ url: `${source.baseUrl}other` })).toBe(false);
});
