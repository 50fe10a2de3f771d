import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {findMatchingBarcode} from '@domain/barcode';
import {ReferenceScanner} from '@/entities/barcode/ui/ReferenceScanner';
import {FieldButton} from '@/shared/forms/FieldButton';
import {TextField} from '@/shared/forms/TextField';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {SectionCard} from '@/shared/ui/SectionCard';
import {appendBarcode} from '../../model/orderFormSchema';
import {useOrderFormContext} from '../../model/useOrderForm';
import {BarcodeList} from '../BarcodeList';
import type {InputBinding} from './OrderField';

export function BarcodeSection({value: barcodes, onChange, ...fieldProps}: InputBinding<string[]>) {
  const {t} = useTranslation();
  const {control} = useOrderFormContext();
  const {value: text, onChange: setText} = useController({control, name: 'barcodeText'}).field;
  const scanner = useDisclosure();

  function addTypedBarcode() {
    onChange(appendBarcode(barcodes, text));
    setText('');
  }

  return (
    <SectionCard
      title={
        barcodes.length > 0 ? t('order.barcodeCount', {count: barcodes.length}) : t('orderForm.barcodes')
      }
      trailing={
        <Button
          isCompact
          variant="secondary"
          icon={ScanBarcode}
          label={t('order.scan')}
          onPress={scanner.open}
        />
      }>
      <TextField
        {...fieldProps}
        label={t('scanner.codeLabel')}
        hint={text && findMatchingBarcode(barcodes, text) ? t('orderForm.repeatedBarcode') : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        submitBehavior="submit"
        value={text}
        trailing={
          text !== '' && (
            <FieldButton icon={Plus} label={t('orderForm.addBarcode')} onPress={addTypedBarcode} />
          )
        }
        onChangeText={setText}
        onSubmitEditing={addTypedBarcode}
      />
      <BarcodeList
        barcodes={[...barcodes].reverse()}
        onRemove={removedBarcode => onChange(barcodes.filter(barcode => barcode !== removedBarcode))}
      />
      {scanner.isOpen && <ReferenceScanner barcodes={barcodes} onChange={onChange} onClose={scanner.close} />}
    </SectionCard>
  );
}
