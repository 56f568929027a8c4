import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import type { ImageNode } from '../../documents/types';
import { createStyleHook, layout, radius, space } from '../../theme';
import { useBlockScope } from '../rows/BlockContext';
import DocumentText from './DocumentText';
import ImageView from './ImageView';
import Notice from './Notice';
import { usePassageGestures } from './usePassageGestures';
import { useImage } from './useImage';

interface BlockImageProps {
  node: ImageNode;
  href: string | null;
  /** One of several linked images in a row, which are usually badges. */
  isBadge?: boolean;
}

const DEFAULT_ASPECT_RATIO = 16 / 9;

/** An image on a line of its own, at its declared or natural size within the column. */
export default function BlockImage({
  node,
  href,
  isBadge = false,
}: BlockImageProps) {
  const styles = useStyles();
  const { columnWidth, passage } = useBlockScope();
  const state = useImage(node);
  const { selectPassage } = usePassageGestures(passage);
  const label = node.alt || 'Image';
  const getWidth = (aspectRatio: number, naturalWidth: number) =>
    Math.min(
      columnWidth,
      node.width ?? (node.height ? node.height * aspectRatio : naturalWidth),
    );

  switch (state.status) {
    case 'hidden':
      return null;
    case 'loading': {
      if (isBadge) {
        return <View style={[styles.placeholder, styles.badge]} />;
      }
      const aspectRatio =
        node.width && node.height
          ? node.width / node.height
          : DEFAULT_ASPECT_RATIO;
      const width = getWidth(aspectRatio, columnWidth);
      return (
        <View
          accessible
          role="progressbar"
          aria-label="Loading image"
          style={[styles.placeholder, { width, aspectRatio }]}
        />
      );
    }
    case 'notice':
      return isBadge && state.onPress ? (
        <Touchable
          aria-label={state.message}
          accessibilityHint={label}
          onPress={state.onPress}
          onLongPress={selectPassage}
          style={styles.badgeButton}
        >
          <Icon name="cloudDownload" color="primary" size={16} />
          <DocumentText variant="label" style={styles.badgeLabel}>
            {label}
          </DocumentText>
        </Touchable>
      ) : (
        <Notice
          icon="imageOff"
          caption={[node.alt, state.location].filter(Boolean).join(' · ')}
          message={state.message}
          onPress={state.onPress}
        />
      );
    case 'loaded': {
      const { image } = state;
      const width = getWidth(image.width / image.height, image.width);
      return (
        <ImageView image={image} label={label} href={href} width={width} />
      );
    }
  }
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    badge: { width: 80, height: 20 },
    badgeButton: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      minHeight: layout.touchTarget,
      paddingHorizontal: space.md,
      borderRadius: radius.chip,
      backgroundColor: colors.codeBackground,
    },
    badgeLabel: { flexShrink: 1 },
    placeholder: {
      borderRadius: space.sm,
      backgroundColor: colors.codeBackground,
    },
  }),
);
