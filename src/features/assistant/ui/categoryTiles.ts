import type {LucideIcon} from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Euro from 'lucide-react-native/icons/euro';
import Flame from 'lucide-react-native/icons/flame';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Weight from 'lucide-react-native/icons/weight';
import Wrench from 'lucide-react-native/icons/wrench';
import type {TopicCategory} from '@domain/chat';
import type {Tone} from '@/shared/theme/palette';

export const CATEGORY_TILES: Record<TopicCategory, {icon: LucideIcon; tone: Tone}> = {
  route: {icon: Route, tone: 'brand'},
  drivingTime: {icon: Timer, tone: 'warning'},
  tachograph: {icon: Gauge, tone: 'brand'},
  adr: {icon: Flame, tone: 'hazmat'},
  tolls: {icon: Euro, tone: 'brand'},
  roadRules: {icon: Ban, tone: 'danger'},
  load: {icon: Weight, tone: 'brand'},
  maintenance: {icon: Wrench, tone: 'brand'},
  warningLights: {icon: Siren, tone: 'warning'},
  breakdowns: {icon: TriangleAlert, tone: 'danger'},
  fuel: {icon: Fuel, tone: 'success'},
};
