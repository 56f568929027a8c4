import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { layout, radius, space } from '../../theme';
import DocumentText from '../inline/DocumentText';
import { usePassageGestures } from '../inline/usePassageGestures';
import type { Passage } from '../rows/marks';

interface FootnoteReturnProps {
  label: string;
  passage: Passage;
}

export default function FootnoteReturn({
  label,
  passage,
}: FootnoteReturnProps) {
  const { followLink } = usePassageGestures(passage);
  return (
    <Touchable
      role="link"
      aria-label="Back to text"
      onPress={() => followLink(`#fnref-${encodeURIComponent(label)}`)}
      style={styles.button}
    >
      <Icon name="undo" color="primary" size={16} />
      <DocumentText variant="label" color="primary">
        Back to text
      </DocumentText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: layout.touchTarget,
    borderRadius: radius.badge,
  },
});
