import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import InlineText from '../inline/InlineText';
import type { RowOfType } from '../rows/types';
import LabelChip from './LabelChip';
import PassageView from './PassageView';

interface EntryHeaderProps {
  row: RowOfType<'entry'>;
}

/** The name, labels and description of an API field or a changelog entry. */
export default function EntryHeader({ row }: EntryHeaderProps) {
  const { passage, title, titleVariant, labels, description } = row;
  return (
    <PassageView passage={passage} style={styles.header}>
      <View style={styles.titleLine}>
        <View style={styles.title}>
          <InlineText source={title} variant={titleVariant} />
        </View>
        {labels.map((label, index) => (
          <LabelChip key={index} {...label} />
        ))}
      </View>
      {description && <InlineText source={description} variant="compact" />}
    </PassageView>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  title: { maxWidth: '100%' },
});
