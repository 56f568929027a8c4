import type { ReactElement } from 'react';
import type { PositionStore } from '../position/positionStore';
import type { RenderEnvironment } from '../rows/RenderContext';

/** The marks that both modes draw, and the handlers that they call. */
export type PassageControls = Pick<
  RenderEnvironment,
  'marks' | 'onPassageLongPress' | 'onPassagePress' | 'onMarkerPress'
>;

/** The props that the two modes share. */
export interface ModeViewProps {
  /** Must be memoised: a new value re-renders every mounted row. */
  controls: PassageControls;
  positionStore: PositionStore;
  /** 1 is 100%. */
  textScale: number;
  /** Changes when the rows' heights do, so that the position is restored. */
  layoutKey: string;
  footer: ReactElement;
}
