import {useTranslation} from 'react-i18next';
import type {TollItem} from '@domain/toll';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Chip} from '@/shared/ui/Chip';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {useTollText} from '../model/useTollText';
import {CountryBadge} from './CountryBadge';

export function TollRow({toll, hasTariffDate}: {toll: TollItem; hasTariffDate: boolean}) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {formatTollBasis, formatTariffDate} = useTollText();

  return (
    <Row gap={12}>
      <CountryBadge country={toll.country} />
      <Column grow>
        <Text>{toll.scheme || t('toll.unnamedRoad')}</Text>
        <Text variant="secondary">{formatTollBasis(toll)}</Text>
        {hasTariffDate && toll.validFrom ? (
          <Text variant="caption" weight="regular">
            {formatTariffDate(toll.validFrom)}
          </Text>
        ) : null}
      </Column>
      <Column align="flex-end">
        {toll.amount === null ? (
          <Chip label={t('toll.unknown')} tone="warning" />
        ) : (
          <Text weight="bold">{formatMoney(toll.amount)}</Text>
        )}
        {toll.isEstimate && (
          <Text variant="caption" weight="bold" color="warning">
            {t('toll.estimate')}
          </Text>
        )}
      </Column>
    </Row>
  );
}
