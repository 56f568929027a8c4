import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import { createStyleHook, layout, radius, space } from '../../theme';
import DocumentText from '../inline/DocumentText';
import { usePassageGestures } from '../inline/usePassageGestures';
import type { RowOfType } from '../rows/types';
import PassageView from './PassageView';

interface LinkButtonProps {
  row: RowOfType<'link'>;
}

export default function LinkButton({ row }: LinkButtonProps) {
  const styles = useStyles();
  const { followLink } = usePassageGestures(row.passage);
  const { href, label, isButton } = row.model;
  const color = isButton ? 'onPrimaryContainer' : 'primary';
  return (
    <PassageView
      passage={row.passage}
      isFlush
      control={{
        role: 'link',
        'aria-label': label,
        onPress: () => followLink(href),
      }}
      style={[styles.link, isButton && styles.button]}
    >
      <DocumentText variant="compactTitle" color={color} style={styles.label}>
        {label}
      </DocumentText>
      <Icon name="forward" color={color} size={18} />
    </PassageView>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    link: {
      alignSelf: 'flex-start',
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      minHeight: layout.touchTarget,
      paddingVertical: space.sm,
    },
    button: {
      paddingHorizontal: 20,
      borderRadius: radius.sheet,
      backgroundColor: colors.primaryContainer,
    },
    label: { flexShrink: 1 },
  }),
);
