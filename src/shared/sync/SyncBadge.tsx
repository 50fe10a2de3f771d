import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII, SIZES} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import {useSyncSummary} from './useSyncSummary';

/** A pill for the header that opens Sync Status. */
export function SyncBadge() {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {status, label, icon} = useSyncSummary();
  const needsAttention = status === 'rejected';
  const color = needsAttention ? 'hazmatText' : 'onBrand';

  return (
    <Touchable
      aria-label={t('sync.badgeLabel', {status: label})}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.target}>
      <Row gap={6} style={[styles.pill, needsAttention && styles.attentionPill]}>
        <Icon icon={icon} color={color} size={16} />
        <Text variant="caption" weight="bold" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {justifyContent: 'center', minHeight: SIZES.touchTarget, maxWidth: '60%', paddingHorizontal: 10},
  pill: {
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.headerChipBackground,
  },
  attentionPill: {backgroundColor: colors.accent},
}));
