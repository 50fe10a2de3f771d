import {useTranslation} from 'react-i18next';
import {hasUnknownToll} from '@domain/toll';
import {useTollTotalText} from '@/entities/toll/model/useTollTotalText';
import {joinParts} from '@/shared/i18n/joinParts';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {createThemedStyles} from '@/shared/theme/theme';
import {Card} from '@/shared/ui/Card';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import type {RouteChoice} from '../model/useRouteChoices';

interface RouteChoiceCardProps {
  choice: RouteChoice;
  isSelected: boolean;
  onPress: () => void;
}

export function RouteChoiceCard({
  choice: {preferences, directions, cost, schedule},
  isSelected,
  onPress,
}: RouteChoiceCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDistance, formatDuration, formatMoney} = useFormatters();
  const getTollTotalText = useTollTotalText();
  const {tolls, distanceKm} = directions;
  const amount = formatMoney(cost.totalCost);

  return (
    <Card
      variant="list"
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}>
      <Text variant="label" color={isSelected ? 'brandText' : 'textSecondary'}>
        {joinParts(...preferences.map(preference => t(`routePreferences.${preference}`)))}
      </Text>
      <Row justify="space-between" align="flex-start">
        <Column>
          <Text variant="heading">{formatDuration(schedule.durationMin)}</Text>
          <Text variant="secondary">{formatDistance(distanceKm)}</Text>
        </Column>
        <Column grow>
          <Text variant="heading" align="right">
            {hasUnknownToll(tolls) ? t('routeFigures.atLeast', {amount}) : amount}
          </Text>
          <Text variant="secondary" align="right">
            {tolls.length > 0
              ? t('routePreview.tolls', {total: getTollTotalText(tolls)})
              : getTollTotalText(tolls)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: 0, paddingVertical: 8},
  selected: {
    borderColor: colors.brand,
    backgroundColor: colors.brandBackground,
    boxShadow: `inset 0 0 0 1px ${colors.brand}`,
  },
}));
