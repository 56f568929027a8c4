import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { createStyleHook, layout, space } from '../../theme';
import DocumentText from '../inline/DocumentText';
import { usePassageGestures } from '../inline/usePassageGestures';
import type { Passage } from '../rows/marks';
import { BOX_PADDING } from './frameLayout';
import { useBoxEdges } from './useBoxEdges';

interface ListedLink {
  label: string;
  href: string;
  depth: number;
}

interface LinkListProps {
  links: ListedLink[];
  passage: Passage;
  emptyMessage: string;
}

/** The list is one row. The outline and the file tree have every entry. */
const MAX_LINK_COUNT = 60;

/** A list of links that the site generates, from headings or from documents. */
export default function LinkList({
  links,
  passage,
  emptyMessage,
}: LinkListProps) {
  const styles = useStyles();
  const edges = useBoxEdges(true, true);
  const { followLink, selectPassage } = usePassageGestures(passage);
  const omittedCount = links.length - MAX_LINK_COUNT;
  return (
    <View style={[edges, styles.list]}>
      {links.slice(0, MAX_LINK_COUNT).map(({ label, href, depth }, index) => (
        <Touchable
          key={index}
          role="link"
          aria-label={label}
          onPress={() => followLink(href)}
          onLongPress={selectPassage}
          style={[styles.link, index > 0 && styles.divided]}
        >
          <DocumentText
            variant={depth === 0 ? 'compactTitle' : 'compact'}
            style={[styles.label, { marginLeft: depth * space.lg }]}
          >
            {label}
          </DocumentText>
          <Icon name="chevronRight" color="onSurfaceVariant" size={18} />
        </Touchable>
      ))}
      {(links.length === 0 || omittedCount > 0) && (
        <DocumentText variant="caption" style={styles.message}>
          {omittedCount > 0 ? `And ${omittedCount} more` : emptyMessage}
        </DocumentText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    list: { overflow: 'hidden' },
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      minHeight: layout.touchTarget,
      paddingHorizontal: BOX_PADDING,
      paddingVertical: space.sm,
    },
    divided: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
    label: { flex: 1 },
    message: { padding: BOX_PADDING },
  }),
);
