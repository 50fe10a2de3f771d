import {useTranslation} from 'react-i18next';
import {isStopOpen, type RouteStop} from '@domain/stop';
import {Column} from '@/shared/ui/Layout';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Text} from '@/shared/ui/Text';

export function RouteProgress({stops}: {stops: readonly RouteStop[]}) {
  const {t} = useTranslation();
  const finishedCount = stops.filter(stop => !isStopOpen(stop)).length;
  const label = t('routes.progress', {finished: finishedCount, total: stops.length});
  return (
    <Column gap={6}>
      <ProgressBar label={label} fraction={finishedCount / stops.length} />
      <Text aria-hidden variant="caption">
        {label}
      </Text>
    </Column>
  );
}
