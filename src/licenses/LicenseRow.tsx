import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { layout, space } from '../theme';

interface LicenseRowProps {
  name: string;
  license: string;
  paragraphs: string[];
  isExpanded: boolean;
  onToggle: () => void;
}

export default function LicenseRow({
  name,
  license,
  paragraphs,
  isExpanded,
  onToggle,
}: LicenseRowProps) {
  return (
    <>
      <Touchable
        aria-label={`${name}, ${license}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.summary}
      >
        <View style={styles.labels}>
          <AppText>{name}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {license}
          </AppText>
        </View>
        <Icon
          name={isExpanded ? 'chevronUp' : 'chevronDown'}
          color="onSurfaceVariant"
          size={18}
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.text}>
          {paragraphs.map((paragraph, index) => (
            <AppText key={index} variant="caption" color="onSurfaceVariant">
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: layout.touchTarget,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  labels: { flex: 1 },
  text: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
