import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {hasLocationWarning, type PodLocation} from '@domain/pod';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Text} from '@/shared/ui/Text';

export function LocationRow({location, warningHint}: {location: PodLocation | null; warningHint?: string}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const accuracy = location && (
    <Text variant="secondary">
      {t('pod.location.accuracy', {meters: formatNumber(Math.ceil(location.accuracyM))})}
    </Text>
  );

  if (!hasLocationWarning(location))
    return (
      <ListRow
        title={t('pod.location.recorded')}
        leading={<Icon icon={MapPinCheck} color="success" />}
        trailing={accuracy}
      />
    );
  return (
    <ListRow
      title={location ? t('pod.location.imprecise') : t('pod.location.missing')}
      subtitle={warningHint}
      leading={<Icon icon={TriangleAlert} color="warning" />}
      trailing={accuracy}
    />
  );
}
