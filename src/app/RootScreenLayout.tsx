import {useMemo, type PropsWithChildren} from 'react';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useEndRejectedSession} from '@/entities/user/model/useEndRejectedSession';
import {TrialBanner} from '@/entities/user/ui/TrialBanner';
import type {ScreenName} from '@/shared/navigation/screenParams';
import {Column} from '@/shared/ui/Layout';
import {BottomBar} from './BottomBar';

export function RootScreenLayout({screenName, children}: PropsWithChildren<{screenName: ScreenName}>) {
  const insets = useSafeAreaInsets();
  const insetsAboveBar = useMemo(() => ({...insets, bottom: 0}), [insets]);
  useEndRejectedSession();

  return (
    <Column grow>
      <SafeAreaInsetsContext value={insetsAboveBar}>{children}</SafeAreaInsetsContext>
      <TrialBanner />
      <BottomBar activeScreenName={screenName} />
    </Column>
  );
}
