import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '@/shared/theme/theme';
import {Header, type HeaderProps} from './Header';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** A full-width `Banner` that stays below the header. */
  banner?: ReactNode;
  /** The primary actions. They stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
}

export function ScreenFooter({children}: {children: ReactNode}) {
  const insets = useSafeAreaInsets();
  return <View style={[useStyles().footer, {paddingBottom: 12 + insets.bottom}]}>{children}</View>;
}

export function Screen({children, banner, footer, isScrollable = true, ...headerProps}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // The app is edge-to-edge on Android too, so neither platform resizes the window for the keyboard.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header {...headerProps} />
      <View style={[styles.body, {marginLeft: insets.left, marginRight: insets.right}]}>
        {banner}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && {paddingBottom: 16 + insets.bottom}]}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.screenBackground},
  body: {flex: 1},
  content: {flexGrow: 1, gap: 12, padding: 16},
  footer: {
    gap: 12,
    paddingHorizontal: 16,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
}));
