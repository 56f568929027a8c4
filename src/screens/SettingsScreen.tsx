import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Divider from '../components/Divider';
import Header from '../components/Header';
import Icon from '../components/Icon';
import Screen from '../components/Screen';
import SectionLabel from '../components/SectionLabel';
import SwitchRow from '../components/SwitchRow';
import Touchable from '../components/Touchable';
import { useListPadding } from '../components/useListPadding';
import type { ScreenProps } from '../navigation/routes';
import ChoiceSetting from '../settings/ChoiceSetting';
import { MODE_SEGMENTS } from '../settings/modeSegments';
import TextSizeSetting from '../settings/TextSizeSetting';
import { useSettings, useUpdateSettings } from '../settings/useSettings';
import ShortcutList from '../shortcuts/ShortcutList';
import { space } from '../theme';

const THEME_SEGMENTS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const PRIVACY_STATEMENT =
  'No account, no analytics, no sync. Your notes stay on this device, outside its backups, unless you share them. Pilcrow never changes your files or runs their code, and goes online only for remote images and links that you approve.';

export default function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>) {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const listPadding = useListPadding();
  return (
    <Screen>
      <Header title="Settings" onBack={() => navigation.goBack()} />
      <ScrollView contentContainerStyle={listPadding}>
        <SectionLabel>Reading</SectionLabel>
        <Card>
          <ChoiceSetting
            label="Theme"
            segments={THEME_SEGMENTS}
            value={settings.theme}
            onChange={theme => updateSettings({ theme })}
          />
          <Divider />
          <TextSizeSetting />
          <Divider />
          <ChoiceSetting
            label="Open documents in"
            segments={MODE_SEGMENTS}
            value={settings.defaultMode}
            onChange={defaultMode => updateSettings({ defaultMode })}
          />
        </Card>
        <ShortcutList />
        <SectionLabel>Privacy</SectionLabel>
        <Card>
          <SwitchRow
            label="Load remote images"
            description={
              settings.allowRemoteImages
                ? 'On: the sites that host them can see each request.'
                : 'Off: each one waits for your tap.'
            }
            value={settings.allowRemoteImages}
            onChange={allowRemoteImages =>
              updateSettings({ allowRemoteImages })
            }
          />
          <Divider />
          <View style={styles.statement}>
            <Icon name="privacy" color="success" size={20} />
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              style={styles.fill}
            >
              {PRIVACY_STATEMENT}
            </AppText>
          </View>
        </Card>
        <Card style={styles.licensesCard}>
          <Touchable
            onPress={() => navigation.navigate('Licenses')}
            style={styles.linkRow}
          >
            <AppText style={styles.fill}>Open-source licences</AppText>
            <Icon name="chevronRight" color="onSurfaceVariant" size={20} />
          </Touchable>
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  statement: { flexDirection: 'row', gap: space.md, padding: space.lg },
  licensesCard: { marginTop: space.md },
  linkRow: { flexDirection: 'row', alignItems: 'center', padding: space.lg },
});
