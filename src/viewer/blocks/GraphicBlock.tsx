import BlockFormula from '../../graphics/BlockFormula';
import Diagram from '../../graphics/Diagram';
import { usePassageGestures } from '../inline/usePassageGestures';
import { useTextStyle } from '../inline/useTextStyle';
import type { RowOfType } from '../rows/types';
import PassageView from './PassageView';

interface GraphicBlockProps {
  row: RowOfType<'math' | 'diagram'>;
}

export default function GraphicBlock({ row }: GraphicBlockProps) {
  const { fontSize } = useTextStyle('body');
  const { selectPassage } = usePassageGestures(row.passage);
  const source = row.node.content;
  return (
    <PassageView passage={row.passage}>
      {row.type === 'math' ? (
        <BlockFormula source={source} fontSize={fontSize} />
      ) : (
        <Diagram
          source={source}
          fontSize={fontSize}
          onLongPress={selectPassage}
        />
      )}
    </PassageView>
  );
}
