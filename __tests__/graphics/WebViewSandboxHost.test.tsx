import { render, screen } from '@testing-library/react-native';
import WebViewSandboxHost from '../../src/services/native/WebViewSandboxHost';

const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView: function WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View testID="web-view" {...props} />;
    },
  };
});

async function renderHost() {
  const host = {
    onConnect: jest.fn(),
    onMessage: jest.fn(),
    onTerminate: jest.fn(),
  };
  await render(<WebViewSandboxHost {...host} />);
  return { host, webView: screen.getByTestId('web-view').props };
}

test('passes messages in both directions', async () => {
  const { host, webView } = await renderHost();
  host.onConnect.mock.calls[0][0]('request');
  webView.onMessage({ nativeEvent: { data: 'reply' } });
  expect(mockPostMessage).toHaveBeenCalledWith('request');
  expect(host.onMessage).toHaveBeenCalledWith('reply');
});

test('loads the bundled page', async () => {
  const { webView } = await renderHost();
  // iOS resolves the relative URI before it asks.
  const url = new URL(webView.source.uri, 'file:///Pilcrow.app/').href;
  expect(webView.onShouldStartLoadWithRequest({ url })).toBe(true);
});

test.each(['https://example.com/sandbox.html', 'file:///notes.html', 'tel:1'])(
  'refuses to navigate to %s',
  async url => {
    const { webView } = await renderHost();
    expect(webView.onShouldStartLoadWithRequest({ url })).toBe(false);
  },
);

test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as a termination',
  async eventName => {
    const { host, webView } = await renderHost();
    webView[eventName]({ nativeEvent: {} });
    expect(host.onTerminate).toHaveBeenCalledTimes(1);
  },
);
