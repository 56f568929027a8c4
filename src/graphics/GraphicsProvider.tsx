import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { GraphicsContext, type ZoomContent } from './GraphicsContext';
import { RenderQueue, type SandboxInstance } from './RenderQueue';
import ZoomView from './ZoomView';

interface GraphicsProviderProps {
  children: ReactNode;
}

/** Owns the app's one sandbox and the full-screen view. */
export default function GraphicsProvider({ children }: GraphicsProviderProps) {
  const { SandboxHost } = useServices();
  const [instance, setInstance] = useState<SandboxInstance | null>(null);
  const [zoomContent, setZoomContent] = useState<ZoomContent | null>(null);
  const [graphics] = useState(() => ({
    queue: new RenderQueue(setInstance),
    openZoomView: setZoomContent,
  }));

  useEffect(() => () => graphics.queue.stopSandbox(), [graphics]);

  return (
    <GraphicsContext value={graphics}>
      {children}
      {instance && (
        <View aria-hidden style={styles.offScreen}>
          <SandboxHost
            key={instance.id}
            onConnect={instance.onConnect}
            onMessage={instance.onMessage}
            onTerminate={instance.onTerminate}
          />
        </View>
      )}
      {zoomContent && (
        <ZoomView content={zoomContent} onClose={() => setZoomContent(null)} />
      )}
    </GraphicsContext>
  );
}

const styles = StyleSheet.create({
  // The page needs a real size, because it measures its own layout.
  offScreen: {
    position: 'absolute',
    top: -1000,
    width: 320,
    height: 320,
    pointerEvents: 'none',
  },
});
