import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import type { DocumentFile } from '../../database/entities';
import { createStyleHook, layout, radius, space } from '../../theme';
import { getBaseName } from '../../utils/paths';

interface PageFooterProps {
  previous: DocumentFile | undefined;
  next: DocumentFile | undefined;
  onOpenDocument: (relPath: string) => void;
}

/** Names the previous and the next document at the end of a page. */
export default function PageFooter({
  previous,
  next,
  onOpenDocument,
}: PageFooterProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  function renderLink(
    direction: 'Previous' | 'Next',
    { relPath, title }: DocumentFile,
  ) {
    const name = title ?? getBaseName(relPath);
    const isNext = direction === 'Next';
    return (
      <Touchable
        role="link"
        aria-label={`${direction}: ${name}`}
        onPress={() => onOpenDocument(relPath)}
        style={[styles.link, isNext && styles.nextLink]}
      >
        <Icon
          name={isNext ? 'chevronRight' : 'chevronLeft'}
          color="onSurfaceVariant"
          size={20}
        />
        <View style={[styles.texts, isNext && styles.nextTexts]}>
          <AppText variant="caption" color="onSurfaceVariant">
            {direction}
          </AppText>
          <AppText
            variant="bodyStrong"
            color="primary"
            numberOfLines={2}
            style={isNext && styles.nextName}
          >
            {name}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={[styles.footer, { paddingBottom: bottom + space.xl }]}>
      <View style={styles.links}>
        {previous && renderLink('Previous', previous)}
        {next && renderLink('Next', next)}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    footer: {
      alignItems: 'center',
      paddingTop: space.xxl,
      paddingStart: space.xl,
      paddingEnd: 20,
    },
    links: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: space.md,
      width: '100%',
      maxWidth: layout.maxContentWidth,
    },
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 220,
      gap: space.sm,
      padding: space.md,
      borderWidth: 1,
      borderRadius: radius.block,
      borderColor: colors.outlineVariant,
    },
    nextLink: { flexDirection: 'row-reverse' },
    texts: { flex: 1 },
    nextTexts: { alignItems: 'flex-end' },
    nextName: { textAlign: 'right' },
  }),
);
