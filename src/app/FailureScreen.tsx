import {ScrollView, StatusBar} from 'react-native';
import {createThemedStyles, useTheme} from '@/shared/theme/theme';
import {ErrorState} from '@/shared/ui/ErrorState';

/** Replaces the whole app. It needs no provider other than that of i18next. */
export function FailureScreen({error, onRetry}: {error: unknown; onRetry: () => void}) {
  const styles = useStyles();
  const {isDark} = useTheme();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorState error={error} onRetry={onRetry} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {backgroundColor: colors.screenBackground},
  // The vertical padding clears the system bars without a SafeAreaProvider.
  content: {flexGrow: 1, paddingHorizontal: 16, paddingVertical: 64},
}));
