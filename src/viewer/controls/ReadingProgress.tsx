import { useStore } from 'zustand';
import ProgressBar from '../../components/ProgressBar';
import type { PositionStore } from '../position/positionStore';

interface ReadingProgressProps {
  positionStore: PositionStore;
}

/** The line under the header. */
export default function ReadingProgress({
  positionStore,
}: ReadingProgressProps) {
  // Whole percents, so that not every scroll event renders.
  const percent = useStore(positionStore, ({ progress }) =>
    Math.round(progress * 100),
  );
  return (
    <ProgressBar isFlush label="Reading progress" progress={percent / 100} />
  );
}
