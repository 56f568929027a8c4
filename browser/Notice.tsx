import { useColorScheme, View } from 'react-native';
import EmptyState from '../src/components/EmptyState';
import { darkTheme, lightTheme, ThemeContext } from '../src/theme';

interface NoticeProps {
  title: string;
  message: string;
}

/** A page that explains why the app cannot start. */
export default function Notice({ title, message }: NoticeProps) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>
        <EmptyState icon="info" title={title} message={message} />
      </View>
    </ThemeContext>
  );
}
