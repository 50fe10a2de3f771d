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

function TunnelCodeNotice() {
  const {t} = useTranslation();
  const {control} = useOrderFormContext();
  const {describeTunnelCode} = useHazmatText();
  const printedCode = useWatch({control, name: 'tunnelCode'}).trim().toUpperCase();
  const code = parseTunnelCode(printedCode);
  if (!code) return null;

  const isSingleLetter = printedCode.replace(/[\s()]/g, '') === code;
  return (
    <Banner
      tone="brand"
      icon={Route}
      title={isSingleLetter ? undefined : t('orderForm.tunnelCodeSavedAs', {printedCode, code})}
      message={describeTunnelCode(code)}
    />
  );
}

function HazmatFields() {
  const {t} = useTranslation();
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
      <TunnelCodeNotice />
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
