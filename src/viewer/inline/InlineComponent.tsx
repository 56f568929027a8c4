import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useSnackbar } from '../../context/SnackbarContext';
import { getComponentModel } from '../../documents/components/getComponentModel';
import type { InlineComponentNode } from '../../documents/types';
import { createStyleHook, fonts, useTheme } from '../../theme';
import { useBlockScope } from '../rows/BlockContext';
import { createPropImageNode } from '../rows/inlineSources';
import InlineIcon from './InlineIcon';
import InlineImage from './InlineImage';
import InlineLink from './InlineLink';
import { SMALL_SIZE_RATIO } from './inlineStyles';
import { usePassageGestures } from './usePassageGestures';
import PropText from './PropText';
import { getBadgeColors } from './toneAppearances';
import type { ScaledTextStyle } from './useTextStyle';

interface InlineComponentProps {
  node: InlineComponentNode;
  base: ScaledTextStyle;
  children: ReactNode[];
}

/** Nested text ignores padding. */
const PADDING = '\u00a0';

export default function InlineComponent({
  node,
  base,
  children,
}: InlineComponentProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const showMessage = useSnackbar();
  const { selectPassage } = usePassageGestures(useBlockScope().passage);
  const model = getComponentModel(node);
  const smallSize = { fontSize: base.fontSize * SMALL_SIZE_RATIO };

  /** A block component within a line of text has no frame, but keeps its title. */
  function renderTitled(title: string | null) {
    return (
      <>
        {title && <Text style={styles.title}>{title} </Text>}
        {children}
      </>
    );
  }

  switch (model.kind) {
    case 'icon':
      return <InlineIcon name={model.name} base={base} />;
    case 'image':
      return (
        <InlineImage
          node={createPropImageNode(model)}
          href={null}
          base={base}
        />
      );
    case 'link':
      return (
        <InlineLink href={model.href}>
          {children.length > 0 ? children : model.label}
        </InlineLink>
      );
    case 'badge': {
      const { color, fill } = getBadgeColors(model.tone);
      const tint = { color: colors[color], backgroundColor: colors[fill] };
      return (
        <Text style={[styles.title, smallSize, tint]}>
          {PADDING + model.label + PADDING}
        </Text>
      );
    }
    case 'tooltip':
      return (
        <Text
          role="button"
          accessibilityHint={model.tip}
          onPress={() => showMessage(model.tip)}
          onLongPress={selectPassage}
          style={styles.tooltip}
        >
          {children}
        </Text>
      );
    case 'placeholder':
      return (
        <>
          <Text style={[styles.placeholder, smallSize]}>
            {PADDING}
            <Text>
              Component: <Text style={styles.tag}>{`<${model.tag}>`}</Text>
            </Text>
            {model.props.map((prop, index) => (
              <Text key={index} style={styles.prop}>
                {' '}
                <PropText {...prop} />
              </Text>
            ))}
            {PADDING}
          </Text>
          {children.length > 0 && ' '}
          {children}
        </>
      );
    case 'card':
      return model.href === null ? (
        renderTitled(model.title)
      ) : (
        <InlineLink href={model.href}>{renderTitled(model.title)}</InlineLink>
      );
    case 'accordion':
    case 'callout':
    case 'section':
      return renderTitled(model.title);
    case 'field':
      return renderTitled(model.name);
    default:
      return children;
  }
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    title: { fontFamily: fonts.semibold, fontStyle: 'normal' },
    tooltip: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
    placeholder: {
      fontFamily: fonts.medium,
      fontStyle: 'normal',
      color: colors.onSurfaceVariant,
      backgroundColor: colors.surfaceVariant,
    },
    prop: { fontFamily: fonts.mono },
    tag: { fontFamily: fonts.mono, color: colors.onSurface },
  }),
);
