import { useEffect } from 'react';
import { View } from 'react-native';
import type { SandboxHostProps } from '../src/services/sandbox';

function createResult(source: string) {
  if (source.includes('invalid')) {
    return { status: 'failed', message: 'Unexpected token' };
  }
  const nodes = [{ tag: 'rect', props: { width: 96, height: 48 } }];
  // A source with `\frac` is as tall as a real fraction in display style.
  const size = source.includes('\\frac')
    ? { height: 120, depth: 40 }
    : { height: 48, depth: 8 };
  return { status: 'rendered', graphics: [{ width: 96, ...size, nodes }] };
}

/** Replies with a rectangle, or with an error when the source contains `invalid`. */
export default function FakeSandboxHost({
  onMessage,
  onConnect,
}: SandboxHostProps) {
  useEffect(() => {
    onConnect(message => {
      const { id, request } = JSON.parse(message);
      const result = createResult(request.source);
      onMessage(JSON.stringify({ type: 'reply', id, result }));
    });
    onMessage(JSON.stringify({ type: 'ready' }));
  }, [onConnect, onMessage]);
  return <View testID="sandbox-host" />;
}
