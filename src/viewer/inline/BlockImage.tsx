import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImageNode } from '../../documents/types';
import { createStyleHook, space } from '../../theme';
import { ColumnWidthContext } from './ColumnWidthContext';
import ImageView from './ImageView';
import Notice from './Notice';
import { useImage } from './useImage';

interface BlockImageProps {
  node: ImageNode;
  href: string | null;
}

const DEFAULT_ASPECT_RATIO = 16 / 9;

/** An image on a line of its own, at its declared or natural size within the column. */
export default function BlockImage({ node, href }: BlockImageProps) {
  const styles = useStyles();
  const columnWidth = useContext(ColumnWidthContext);
  const state = useImage(node);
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
      const aspectRatio =
        node.width && node.height
          ? node.width / node.height
          : DEFAULT_ASPECT_RATIO;
      const width = getWidth(aspectRatio, columnWidth);
      return <View style={[styles.placeholder, { width, aspectRatio }]} />;
    }
    case 'notice':
      return (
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
    placeholder: {
      borderRadius: space.sm,
      backgroundColor: colors.codeBackground,
    },
  }),
);
