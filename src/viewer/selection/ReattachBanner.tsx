import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useServices } from '../../context/ServicesContext';
import { space } from '../../theme';

interface ReattachBannerProps {
  onCancel: () => void;
}

export default function ReattachBanner({ onCancel }: ReattachBannerProps) {
  const gesture = useServices().desktop ? 'Click' : 'Touch and hold';
  return (
    <Banner
      icon="link"
      tone="note"
      message={`${gesture} the passage that this note belongs to.`}
      style={styles.banner}
    >
      <Button variant="text" label="Cancel" onPress={onCancel} />
    </Banner>
  );
}

const styles = StyleSheet.create({ banner: { margin: space.sm } });
