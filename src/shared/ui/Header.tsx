import {useIsFocused} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {createThemedStyles} from '@/shared/theme/theme';
import {IconButton} from './IconButton';
import {Row} from './Layout';
import {Text} from './Text';

export interface HeaderProps {
  title: string;
  /** A screen of the bottom bar has no back button. */
  isRoot?: boolean;
  /** Replaces the back button's default action of leaving the screen. */
  onBack?: () => void;
  /** Controls at the end of the title row, in the colour `onBrand`. */
  actions?: ReactNode;
  /** Shown below the title row, on the header's background. */
  headerContent?: ReactNode;
}

export function Header({title, isRoot, onBack, actions, headerContent}: HeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();

  return (
    <View
      style={[styles.header, {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Row gap={4} style={styles.titleRow}>
        {!isRoot && (
          <IconButton
            icon={ArrowLeft}
            color="onBrand"
            label={t('common.back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        <Text
          role="heading"
          variant="title"
          color="onBrand"
          numberOfLines={2}
          style={[styles.title, isRoot && styles.rootTitle]}>
          {title}
        </Text>
        {actions}
      </Row>
      {headerContent ? <View style={styles.content}>{headerContent}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {backgroundColor: colors.headerBackground},
  titleRow: {minHeight: 60, paddingHorizontal: 6, paddingVertical: 8},
  title: {flex: 1},
  rootTitle: {marginLeft: 10},
  content: {gap: 12, paddingHorizontal: 16, paddingBottom: 16},
}));
