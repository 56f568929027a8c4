import { useCallback } from 'react';
import { WebView } from 'react-native-webview';
import type { SandboxHostProps } from '../sandbox';
import { SANDBOX_PAGE_URI } from './sandboxPageUri';

const PAGE_SOURCE = { uri: SANDBOX_PAGE_URI };

/** The library opens any URL outside this list in the system browser. */
const ALL_ORIGINS = ['*'];

function isPageRequest({ url }: { url: string }): boolean {
  return url.startsWith('file:///') && url.endsWith(SANDBOX_PAGE_URI);
}

export default function WebViewSandboxHost({
  onMessage,
  onConnect,
  onTerminate,
}: SandboxHostProps) {
  const connectWebView = useCallback(
    (webView: WebView | null) => {
      if (webView) {
        onConnect(message => webView.postMessage(message));
      }
    },
    [onConnect],
  );
  return (
    <WebView
      ref={connectWebView}
      source={PAGE_SOURCE}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isPageRequest}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onError={onTerminate}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      incognito
      domStorageEnabled={false}
      allowFileAccess={false}
      setSupportMultipleWindows={false}
      fraudulentWebsiteWarningEnabled={false}
      // The page measures text, so Android must not resize it.
      textZoom={100}
      minimumFontSize={1}
    />
  );
}
