import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {WindowStatus} from '@domain/schedule';

export const WINDOW_STATUS_STYLES = {
  early: {tone: 'brand', icon: Hourglass},
  on_time: {tone: 'success', icon: Check},
  late: {tone: 'danger', icon: ClockAlert},
} as const satisfies Record<WindowStatus, object>;
