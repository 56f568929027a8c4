import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import { space, useTheme } from '../../theme';
import BlockImage from '../inline/BlockImage';
import { findSiteGlyph } from '../inline/findSiteGlyph';
import InlineText from '../inline/InlineText';
import { usePassageGestures } from '../inline/usePassageGestures';
import { createPropImageNode } from '../rows/inlineSources';
import type { RowOfType } from '../rows/types';
import { BOX_CONTROL_STYLE } from './BoxFrame';
import PassageView from './PassageView';

interface CardBlockProps {
  row: RowOfType<'card'>;
}

export default function CardBlock({ row }: CardBlockProps) {
  const { colors } = useTheme();
  const { passage, title, body, href, icon, imageUrl } = row;
  const { followLink } = usePassageGestures(passage);
  const Glyph = icon === null ? undefined : findSiteGlyph(icon);
  const hasBody = row.nextSharedCount === row.frames.length;
  return (
    <PassageView
      passage={passage}
      isFlush
      control={
        href === null
          ? undefined
          : { role: 'link', onPress: () => followLink(href) }
      }
      style={[BOX_CONTROL_STYLE, styles.card, hasBody && styles.header]}
    >
      {imageUrl !== null && (
        <BlockImage node={createPropImageNode({ url: imageUrl })} href={href} />
      )}
      <View style={styles.summary}>
        {Glyph && <Glyph color={colors.primary} size={22} aria-hidden />}
        <View style={styles.text}>
          {title && <InlineText source={title} variant="title" />}
          {body.map((source, index) => (
            <InlineText
              key={index}
              source={source}
              variant={title ? 'secondary' : 'compact'}
            />
          ))}
        </View>
        {href !== null && (
          <Icon
            name={/^https?:/i.test(href) ? 'externalLink' : 'chevronRight'}
            color="onSurfaceVariant"
            size={18}
          />
        )}
      </View>
    </PassageView>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, overflow: 'hidden' },
  header: { marginBottom: -space.xs, paddingBottom: space.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
