import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';
import type {Route} from '@domain/route';
import {Chip} from '@/shared/ui/Chip';
import {useDownloadProgress} from '../model/offlineMapStore';

const APPEARANCES = {
  downloading: {tone: 'brand', icon: Download},
  interrupted: {tone: 'warning', icon: CloudOff},
  ready: {tone: 'neutral', icon: MapIcon},
} as const;

/** Renders nothing for a route that is not assigned to the user. */
export function OfflineMapStatus({route}: {route: Pick<Route, 'plan'>}) {
  const {t} = useTranslation();
  const progress = useDownloadProgress(route.plan?.directions.polyline);
  if (!progress) return null;
  const {status, percent} = progress;
  return <Chip {...APPEARANCES[status]} label={t(`offlineMap.${status}`, {percent})} />;
}
