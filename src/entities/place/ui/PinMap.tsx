import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Move from 'lucide-react-native/icons/move';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MapCanvas} from '@/shared/map/MapCanvas';
import {createThemedStyles} from '@/shared/theme/theme';
import {FLOATING_SHADOW, RADII} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import type {MapPinModel} from '../model/useMapPin';
import {LocationBanner} from './LocationBanner';

export function PinMap({pin, hint}: {pin: MapPinModel; hint: string}) {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <>
      <MapCanvas hasCenterPin camera={pin.camera} onUserMove={pin.releaseCamera} onMoveEnd={pin.setPoint} />
      <Column gap={8} style={styles.messages}>
        <Row style={styles.hint}>
          <Icon icon={Move} color="brandText" size={18} />
          <Text variant="secondary" weight="medium" color="textPrimary">
            {hint}
          </Text>
        </Row>
        <LocationBanner status={pin.locationStatus} />
      </Column>
      <View style={styles.locateButton}>
        <IconButton
          variant="floating"
          icon={LocateFixed}
          color="brandText"
          size={52}
          label={t('place.pin.showPosition')}
          isDisabled={pin.locationStatus === 'locating'}
          onPress={pin.moveToCurrentPlace}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  messages: {position: 'absolute', top: 12, left: 16, right: 16, pointerEvents: 'box-none'},
  hint: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.button,
    backgroundColor: colors.cardBackground,
    boxShadow: FLOATING_SHADOW,
  },
  locateButton: {position: 'absolute', right: 16, bottom: 28},
}));
