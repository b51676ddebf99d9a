import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import html from '@/build/engine-page';
import { transport } from '@/services/engine/transport';

/** Gives the page an ordinary origin for its blob URLs. Nothing is ever fetched from it. */
const BASE_URL = 'https://engine.invalid/';
const SOURCE = { html, baseUrl: BASE_URL };
/** The library opens whatever is not on this list in the system browser, so refuse below instead. */
const EVERY_ORIGIN = ['*'];

const isOwnPage = ({ url }: { url: string }): boolean => url === BASE_URL || url === 'about:blank';

/** The hidden WebView in which the engine runs on phones. Mount it once, at the root. */
export function EngineHost(): ReactElement {
  const page = useSyncExternalStore(transport.watchPage, transport.page);

  useEffect(() => {
    transport.open();
    const subscription = AppState.addEventListener('change', (state) =>
      state === 'active' ? transport.resume() : transport.suspend(),
    );
    return () => {
      subscription.remove();
      transport.close();
    };
  }, []);

  return (
    <View
      style={styles.hidden}
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    >
      {page && (
        <WebView
          key={page.key}
          // React would call a returned function on unmount, and so post an empty frame.
          ref={(view) => void page.attach((frame) => view?.postMessage(frame))}
          source={SOURCE}
          originWhitelist={EVERY_ORIGIN}
          onShouldStartLoadWithRequest={isOwnPage}
          onMessage={({ nativeEvent }) => page.receive(nativeEvent.data)}
          onError={page.died}
          onContentProcessDidTerminate={page.died}
          onRenderProcessGone={page.died}
          domStorageEnabled={false}
          focusable={false}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A WebView with no size, or with `display: none`, does not load.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
