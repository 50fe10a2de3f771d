import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Route from 'lucide-react-native/icons/route';
import {parseTunnelCode} from '@domain/hazmat';
import {FieldRow} from '@/shared/forms/FieldRow';
import {Banner} from '@/shared/ui/Banner';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {useHazmatText} from '../../model/useHazmatText';
import {useOrderFormContext} from '../../model/useOrderForm';
import {HazardClassField} from './HazardClassField';
import {OrderField, OrderTextField} from './OrderField';

function HazmatFields() {
  const {t} = useTranslation();
  const {control} = useOrderFormContext();
  const {describeTunnelCode} = useHazmatText();
  const tunnelCode = parseTunnelCode(useWatch({control, name: 'tunnelCode'}));

  return (
    <>
      <OrderField name="hazardClass">{binding => <HazardClassField {...binding} />}</OrderField>
      <FieldRow>
        <OrderTextField
          name="unNumber"
          label={t('orderForm.unNumber')}
          placeholder={t('orderForm.unNumberExample')}
          inputMode="numeric"
        />
        <OrderTextField
          name="tunnelCode"
          label={t('orderForm.tunnelCode')}
          placeholder={t('orderForm.tunnelCodeExample')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      {tunnelCode && <Banner tone="brand" icon={Route} message={describeTunnelCode(tunnelCode)} />}
    </>
  );
}

export function HazmatSection() {
  const {t} = useTranslation();
  const {control} = useOrderFormContext();
  const {field} = useController({control, name: 'hasHazmat'});
  return (
    <Card>
      <SwitchRow
        title={t('routePreview.load.title')}
        leading={<Chip tone="hazmat" label={t('vehicle.adr')} />}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value && <HazmatFields />}
    </Card>
  );
}
