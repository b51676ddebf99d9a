import { WebViewLink } from './webview-link';

/** On phones the engine runs in the WebView that `EngineHost` mounts for this link. */
export const transport = new WebViewLink();
