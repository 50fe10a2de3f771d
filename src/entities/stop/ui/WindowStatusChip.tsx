import Clock from 'lucide-react-native/icons/clock';
import {getWindowStatus} from '@domain/schedule';
import type {Instant} from '@domain/time';
import {joinParts} from '@/shared/i18n/joinParts';
import {Chip} from '@/shared/ui/Chip';
import {useStopText, type ZonedTimeWindow} from '../model/useStopText';
import {WINDOW_STATUS_STYLES} from './windowStatusStyles';

/** Renders nothing for a stop without a window. */
export function WindowStatusChip({stop, eta}: {stop: ZonedTimeWindow; eta: Instant | null}) {
  const {formatWindow, formatWindowStatus} = useStopText();
  const windowText = formatWindow(stop);
  if (!windowText) return null;
  if (!eta) return <Chip icon={Clock} label={windowText} />;

  const status = getWindowStatus(eta, stop);
  return (
    <Chip
      {...WINDOW_STATUS_STYLES[status]}
      label={joinParts(formatWindowStatus(eta, stop), status !== 'late' && windowText)}
    />
  );
}
