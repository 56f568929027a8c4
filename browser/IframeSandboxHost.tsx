import { useEffect, useRef } from 'react';
import pageUrl from '../assets/generated/sandbox.html?url';
import type { SandboxHostProps } from '../src/services/sandbox';

/**
 * Without `allow-same-origin` the page has no access to the app or its storage.
 * A frame reports no crash; the request timeout covers that.
 */
export default function IframeSandboxHost({
  onMessage,
  onConnect,
}: SandboxHostProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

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
      src={pageUrl}
      sandbox="allow-scripts"
      title="Diagram and formula renderer"
      tabIndex={-1}
      style={{ flex: 1, border: 0 }}
    />
  );
}
