import {z} from 'zod';
import {validateFuelPrices} from '@domain/accountRules';
import {createRefinement} from '@domain/validation';
import {FUEL_TYPES} from '@domain/vehicle';
import {useMember} from '@/entities/user/model/member';
import {useApplyAccount} from '@/entities/user/model/useApplyAccount';
import {useApi} from '@/shared/api/useApi';
import {decimalTextSchema} from '@/shared/forms/numberSchemas';
import {useEditorForm} from '@/shared/forms/useEditorForm';
import {useFormatters} from '@/shared/i18n/useFormatters';

const pricesFormSchema = z
  .record(z.enum(FUEL_TYPES), decimalTextSchema)
  .superRefine(createRefinement(validateFuelPrices));

export function useFuelPricesForm() {
  const api = useApi();
  const applyAccount = useApplyAccount();
  const {formatNumber} = useFormatters();
  const {diesel, petrol, electric, lng} = useMember().team.fuelPrices;

  const formatPrice = (price: number) => formatNumber(price, 3, 2);
  const initialValues = {
    diesel: formatPrice(diesel),
    petrol: formatPrice(petrol),
    electric: formatPrice(electric),
    lng: formatPrice(lng),
  };
  return useEditorForm(pricesFormSchema, initialValues, async body =>
    applyAccount({team: await api.put('/team/fuel-prices', {body})}),
  );
}
