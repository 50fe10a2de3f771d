import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, type PropsWithChildren} from 'react';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSession} from '@/entities/user/model/useSession';
import type {ScreenName} from '@/shared/navigation/screenParams';
import {Column} from '@/shared/ui/Layout';
import {BottomBar} from './BottomBar';

export function RootScreenLayout({screenName, children}: PropsWithChildren<{screenName: ScreenName}>) {
  const insets = useSafeAreaInsets();
  const insetsAboveBar = useMemo(() => ({...insets, bottom: 0}), [insets]);
  const isFocused = useIsFocused();
  const {isTokenRejected, endSession} = useSession();

  // A rejected token ends the session only here, so it never interrupts guidance or discards a form.
  useEffect(() => {
    if (isFocused && isTokenRejected) void endSession();
  }, [endSession, isFocused, isTokenRejected]);

  return (
    <Column grow>
      <SafeAreaInsetsContext value={insetsAboveBar}>{children}</SafeAreaInsetsContext>
      <BottomBar activeScreenName={screenName} />
    </Column>
  );
}
