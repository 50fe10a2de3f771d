import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Hazard} from '@domain/directions';
import {joinParts} from '@/shared/i18n/joinParts';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Button} from '@/shared/ui/Button';
import {ListRow} from '@/shared/ui/ListRow';
import {useHazardText} from '../model/useHazardText';
import {HazardSign} from './HazardSign';

const PAGE_SIZE = 12;
const MIN_SHOWN_LENGTH_M = 100;

export function HazardList({hazards}: {hazards: readonly Hazard[]}) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const getHazardText = useHazardText();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      {hazards.slice(0, visibleCount).map((hazard, index) => (
        <ListRow
          key={index}
          leading={<HazardSign hazard={hazard} size={40} />}
          title={getHazardText(hazard)}
          subtitle={joinParts(
            t('hazard.offset', {distance: formatDistance(hazard.offsetM / 1000)}),
            hazard.lengthM >= MIN_SHOWN_LENGTH_M &&
              t('hazard.length', {distance: formatDistance(hazard.lengthM / 1000)}),
          )}
        />
      ))}
      {hazards.length > visibleCount && (
        <Button
          isCompact
          variant="secondary"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
