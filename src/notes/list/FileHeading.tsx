import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { space } from '../../theme';

interface FileHeadingProps {
  relPath: string;
  title: string | null;
  isMissing: boolean;
}

export default function FileHeading({
  relPath,
  title,
  isMissing,
}: FileHeadingProps) {
  return (
    <View accessible role="heading" style={styles.heading}>
      {title !== null && (
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
      )}
      <AppText
        variant={title === null ? 'label' : 'caption'}
        color="onSurfaceVariant"
      >
        {relPath}
      </AppText>
      {isMissing && (
        <AppText variant="caption" color="noteAccent">
          File moved or deleted
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { padding: space.sm, paddingTop: space.md },
});
