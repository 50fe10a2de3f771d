import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@/shared/ui/Card';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import type {HeaderProps} from '@/shared/ui/Header';
import {Screen} from '@/shared/ui/Screen';
import {OrderFormProvider, type OrderForm} from '../../model/useOrderForm';
import {BarcodeSection} from './BarcodeSection';
import {FormScrollView} from './FormScrollView';
import {HazmatSection} from './HazmatSection';
import {OrderField, OrderTextField} from './OrderField';
import {StopSection} from './StopSection';

interface OrderFormScreenProps extends HeaderProps {
  form: OrderForm;
  /** Shown above the first field. */
  banner?: ReactNode;
  /** The buttons that call `form.saveOrder`. */
  footer: ReactNode;
}

export function OrderFormScreen({form, banner, footer, ...headerProps}: OrderFormScreenProps) {
  const {t} = useTranslation();
  return (
    <Screen
      {...headerProps}
      isScrollable={false}
      footer={
        <>
          {form.saveError !== null && <ErrorBanner error={form.saveError} />}
          {footer}
        </>
      }>
      <OrderFormProvider value={form}>
        <FormScrollView>
          {banner}
          <Card>
            <OrderTextField
              name="customer"
              label={t('orderForm.customer')}
              autoCapitalize="words"
              autoCorrect={false}
            />
            <OrderTextField
              name="weightKg"
              label={t('orderForm.weight')}
              unit={t('unitSymbols.kilogram')}
              inputMode="decimal"
            />
          </Card>
          <StopSection kind="pickup" />
          <StopSection kind="delivery" />
          <HazmatSection />
          <OrderField name="barcodes">{binding => <BarcodeSection {...binding} />}</OrderField>
          <Card>
            <OrderTextField
              multiline
              name="notes"
              label={t('order.notes')}
              placeholder={t('orderForm.notesExample')}
            />
          </Card>
        </FormScrollView>
      </OrderFormProvider>
    </Screen>
  );
}
