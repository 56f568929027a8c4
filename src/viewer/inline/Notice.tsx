import { StyleSheet, View } from 'react-native';
import Icon, { type IconName } from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { createStyleHook, radius, space } from '../../theme';
import { useBlockScope } from '../rows/BlockContext';
import DocumentText from './DocumentText';
import { usePassageGestures } from './usePassageGestures';

interface NoticeProps {
  icon: IconName;
  caption: string;
  message: string;
  /** Makes the notice a button that `message` names. */
  onPress?: () => void;
}

/** Stands in for an image or an included file that does not show. */
export default function Notice({
  icon,
  caption,
  message,
  onPress,
}: NoticeProps) {
  const styles = useStyles();
  const { selectPassage, accessibilityProps } = usePassageGestures(
    useBlockScope().passage,
  );
  const content = (
    <>
      <Icon name={icon} color="onSurfaceVariant" />
      <View style={styles.text}>
        {caption !== '' && (
          <DocumentText variant="caption" numberOfLines={3}>
            {caption}
          </DocumentText>
        )}
        <DocumentText variant="label" color={onPress && 'primary'}>
          {message}
        </DocumentText>
      </View>
    </>
  );
  return onPress ? (
    <Touchable
      {...accessibilityProps}
      aria-label={message}
      accessibilityHint={caption}
      onPress={onPress}
      onLongPress={selectPassage}
      style={styles.notice}
    >
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} accessible style={styles.notice}>
      {content}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    notice: {
      width: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      padding: space.md,
      borderRadius: radius.block,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.codeBackground,
    },
    text: { flex: 1 },
  }),
);
