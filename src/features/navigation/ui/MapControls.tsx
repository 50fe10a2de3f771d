import Fuel from 'lucide-react-native/icons/fuel';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Route from 'lucide-react-native/icons/route';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {SIZES} from '@/shared/theme/tokens';
import {IconButton} from '@/shared/ui/IconButton';
import {Column} from '@/shared/ui/Layout';
import {useVoice} from '../model/useVoice';
import type {CameraMode} from './NavigationMap';

const BUTTON_PROPS = {variant: 'floating', size: SIZES.drivingTouchTarget} as const;

interface MapControlsProps {
  routeId: string;
  cameraMode: CameraMode;
  onCameraModeChange: (mode: CameraMode) => void;
}

export function MapControls({routeId, cameraMode, onCameraModeChange}: MapControlsProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isVoiceEnabled, toggleVoice} = useVoice();

  return (
    <Column gap={8}>
      {cameraMode === 'follow' ? (
        <IconButton
          {...BUTTON_PROPS}
          icon={Route}
          label={t('navigation.overview')}
          onPress={() => onCameraModeChange('fit')}
        />
      ) : (
        <IconButton
          {...BUTTON_PROPS}
          variant="primary"
          icon={Navigation2}
          label={t('navigation.recenter')}
          onPress={() => onCameraModeChange('follow')}
        />
      )}
      <IconButton
        {...BUTTON_PROPS}
        icon={isVoiceEnabled ? Volume2 : VolumeOff}
        color={isVoiceEnabled ? 'textPrimary' : 'danger'}
        label={isVoiceEnabled ? t('navigation.mute') : t('navigation.unmute')}
        onPress={toggleVoice}
      />
      <IconButton
        {...BUTTON_PROPS}
        icon={Fuel}
        label={t('navigation.fuel')}
        onPress={() => navigation.navigate('FuelStations', {routeId})}
      />
    </Column>
  );
}
