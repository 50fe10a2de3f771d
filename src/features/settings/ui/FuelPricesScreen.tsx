import Fuel from 'lucide-react-native/icons/fuel';
import {useTranslation} from 'react-i18next';
import {FUEL_TYPES} from '@domain/vehicle';
import {FieldRow} from '@/shared/forms/FieldRow';
import {FormScreen} from '@/shared/forms/FormScreen';
import {FormTextField} from '@/shared/forms/FormTextField';
import {SectionCard} from '@/shared/ui/SectionCard';
import {Text} from '@/shared/ui/Text';
import {useFuelPricesForm} from '../model/useFuelPricesForm';

export function FuelPricesScreen() {
  const {t} = useTranslation();
  const form = useFuelPricesForm();
  return (
    <FormScreen title={t('settings.fuelPrices.title')} form={form} submitLabel={t('common.save')}>
      <SectionCard icon={Fuel} title={t('settings.fuelPrices.heading')}>
        <Text variant="secondary">{t('settings.fuelPrices.description')}</Text>
        <FieldRow>
          {FUEL_TYPES.map(fuelType => (
            <FormTextField
              key={fuelType}
              control={form.control}
              name={fuelType}
              label={t(`vehicle.fuelTypes.${fuelType}`)}
              unit={t('settings.fuelPrices.unit', {unit: t(`vehicle.fuelUnits.${fuelType}`)})}
              inputMode="decimal"
            />
          ))}
        </FieldRow>
      </SectionCard>
    </FormScreen>
  );
}
