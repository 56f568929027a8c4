import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFootnote } from '../../documents/footnotes';
import { space } from '../../theme';
import DocumentText from '../inline/DocumentText';
import type { Row } from '../rows/types';
import BoxFrame from './BoxFrame';
import FootnoteReturn from './FootnoteReturn';
import type { FramePart } from './frameLayout';
import ListMarker from './ListMarker';
import Rule from './Rule';
import StepMarker from './StepMarker';

/** Draws one row's part of a container around `children`. */
export function renderFrame(part: FramePart, row: Row, children: ReactNode) {
  const { frame, inset, isFirst, isLast } = part;

  function renderBeside(marker: ReactNode, footer?: ReactNode) {
    return (
      <View style={styles.markedRow}>
        <View style={{ width: inset }}>{marker}</View>
        <View style={styles.content}>
          {children}
          {isLast && footer}
        </View>
      </View>
    );
  }

  switch (frame.type) {
    case 'listItem': {
      const variant = 'variant' in row ? row.variant : 'body';
      return renderBeside(
        isFirst && (
          <ListMarker node={frame.node} depth={frame.depth} variant={variant} />
        ),
      );
    }
    case 'step': {
      const { ordinal, hasNext } = frame;
      return renderBeside(
        <StepMarker ordinal={ordinal} hasNext={hasNext} isFirst={isFirst} />,
        hasNext && <View style={styles.stepGap} />,
      );
    }
    case 'footnote': {
      const { origin, label } = frame.node;
      const number = getFootnote(origin, label)?.number;
      return renderBeside(
        isFirst && (
          <DocumentText variant="secondary">
            {number ? `${number}.` : '•'}
          </DocumentText>
        ),
        number ? <FootnoteReturn label={label} passage={row.passage} /> : null,
      );
    }
    case 'quote':
      return renderBeside(<Rule style={styles.quoteBar} />);
    case 'indent':
    case 'tabs':
      return renderBeside(null);
    case 'entry':
      return (
        <>
          {children}
          {isLast && <Rule style={styles.entryEnd} />}
        </>
      );
    case 'box':
    case 'callout':
    case 'disclosure':
    case 'placeholder':
      return (
        <BoxFrame
          tone={'tone' in frame ? frame.tone : null}
          isDashed={frame.type === 'placeholder'}
          isFirst={isFirst}
          isLast={isLast}
        >
          {children}
        </BoxFrame>
      );
  }
}

const styles = StyleSheet.create({
  markedRow: { flexDirection: 'row' },
  content: { flex: 1 },
  stepGap: { height: space.lg },
  quoteBar: { flexGrow: 1, width: 3 },
  entryEnd: { marginTop: space.lg },
});
