import Fuel from 'lucide-react-native/icons/fuel';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {useTranslation} from 'react-i18next';
import {useMember} from '@/entities/user/model/member';
import {useFleet} from '@/entities/vehicle/model/useFleet';
import {useSetDefaultVehicle} from '@/entities/vehicle/model/vehicleMutations';
import {VEHICLE_ICONS} from '@/entities/vehicle/ui/vehicleIcons';
import {VehicleSheet} from '@/entities/vehicle/ui/VehicleSheet';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {usePreferences} from '@/shared/preferences/preferencesStore';
import {Divider} from '@/shared/ui/Divider';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {SectionCard} from '@/shared/ui/SectionCard';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {useToast} from '@/shared/ui/ToastProvider';

function DefaultVehicleRow() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isReadOnly} = useMember();
  const {vehicles = [], defaultVehicle} = useFleet();
  const {mutate: setDefaultVehicle} = useSetDefaultVehicle();
  const {showError} = useToast();
  const sheet = useDisclosure();
  const canChoose = vehicles.length > 0 && !isReadOnly;

  return (
    <>
      <ListRow
        title={t('settings.defaultVehicle')}
        subtitle={defaultVehicle?.name ?? t('vehicle.choose')}
        leading={<IconTile icon={VEHICLE_ICONS[defaultVehicle?.type ?? 'truck']} />}
        onPress={canChoose ? sheet.open : () => navigation.navigate('Vehicles')}
      />
      {sheet.isOpen && (
        <VehicleSheet
          vehicles={vehicles}
          selectedVehicleId={defaultVehicle?.id ?? null}
          onSelect={vehicleId => setDefaultVehicle(vehicleId, {onError: showError})}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function FuelPricesRow() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatMoney} = useFormatters();
  const {team, canDispatch, isReadOnly} = useMember();
  const fuelType = useFleet().defaultVehicle?.fuelType ?? 'diesel';

  return (
    <ListRow
      title={t('settings.fuelPrices.title')}
      subtitle={t('settings.fuelPrices.summary', {
        fuel: t(`vehicle.fuelTypes.${fuelType}`),
        price: formatMoney(team.fuelPrices[fuelType], 3),
        unit: t(`vehicle.fuelUnits.${fuelType}`),
      })}
      leading={<IconTile icon={Fuel} />}
      onPress={canDispatch && !isReadOnly ? () => navigation.navigate('FuelPrices') : undefined}
    />
  );
}

export function DrivingSection() {
  const {t} = useTranslation();
  const {preferences, updatePreferences} = usePreferences();
  const {showError} = useToast();
  return (
    <SectionCard title={t('settings.sections.driving')}>
      <DefaultVehicleRow />
      <Divider />
      <FuelPricesRow />
      <Divider />
      <SwitchRow
        title={t('settings.voice')}
        leading={<IconTile icon={Volume2} />}
        value={preferences.isVoiceEnabled}
        onChange={isVoiceEnabled => void updatePreferences({isVoiceEnabled}).catch(showError)}
      />
    </SectionCard>
  );
}
