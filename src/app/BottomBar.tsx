import type {LucideIcon} from 'lucide-react-native';
import Menu from 'lucide-react-native/icons/menu';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ROOT_SCREEN_NAMES, useOpenRootScreen, type RootScreenName} from '@/shared/navigation/rootScreens';
import type {ScreenName} from '@/shared/navigation/screenParams';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

const ICONS: Record<RootScreenName, LucideIcon> = {
  Today: Navigation,
  Orders: Package,
  Routes: Route,
  Assistant: MessageCircle,
  More: Menu,
};

export function BottomBar({activeScreenName}: {activeScreenName: ScreenName}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openRootScreen = useOpenRootScreen();

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {ROOT_SCREEN_NAMES.map(name => {
        const isActive = name === activeScreenName;
        const color = isActive ? 'brandText' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={isActive ? undefined : () => openRootScreen(name)}
            style={styles.tab}>
            <View style={[styles.indicator, isActive && styles.activeIndicator]}>
              <Icon icon={ICONS[name]} color={color} />
            </View>
            <Text
              weight={isActive ? 'bold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}>
              {t(`bottomBar.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  tab: {flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6},
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 30,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  activeIndicator: {backgroundColor: colors.brandBackground},
  label: {fontSize: 12, lineHeight: 16},
}));
