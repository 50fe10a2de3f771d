import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '@/shared/theme/theme';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import type {AddressSearchModel} from '../model/useAddressSearch';
import {LocationBanner} from './LocationBanner';

/** The ways to choose a place without typing. */
export function SearchShortcuts({search}: {search: AddressSearchModel}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLocating = search.locationStatus === 'locating';

  return (
    <>
      <LocationBanner status={search.locationStatus} />
      <Card variant="list" style={styles.card}>
        <ListRow
          title={isLocating ? t('place.location.locating') : t('place.useLocation')}
          leading={<IconTile icon={LocateFixed} />}
          trailing={isLocating ? <ActivityIndicator color={colors.brandText} /> : undefined}
          onPress={isLocating ? undefined : search.selectCurrentPlace}
        />
        <Divider />
        <ListRow
          title={t('place.chooseOnMap')}
          leading={<IconTile icon={MapPinned} />}
          onPress={search.mapPicker.open}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({card: {padding: 12}});
