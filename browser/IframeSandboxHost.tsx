import { useEffect, useRef, useState } from 'react';
import pageUrl from '../assets/generated/sandbox.html?url';
import type { SandboxHostProps } from '../src/services/sandbox';

/**
 * Without `allow-same-origin` the page has no access to the app or its storage.
 * A frame reports no crash; the request timeout covers that.
 */
export default function IframeSandboxHost({
  onMessage,
  onConnect,
  onTerminate,
}: SandboxHostProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [pageHtml, setPageHtml] = useState<string>();

  // A sandboxed frame bypasses the service worker, so offline it cannot load the URL itself.
  useEffect(() => {
    fetch(pageUrl)
      .then(response => response.text())
      .then(setPageHtml, onTerminate);
  }, [onTerminate]);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<unknown>) {
      if (source === frameRef.current?.contentWindow) {
        onMessage(String(data));
      }
    }
    window.addEventListener('message', handleMessage);
    onConnect(message =>
      frameRef.current?.contentWindow?.postMessage(message, '*'),
    );
    return () => window.removeEventListener('message', handleMessage);
  }, [onConnect, onMessage]);

  return (
    <iframe
      ref={frameRef}
      srcDoc={pageHtml}
      sandbox="allow-scripts"
      title="Diagram and formula renderer"
      tabIndex={-1}
      style={{ flex: 1, border: 0 }}
    />
  );
}
