import {useTranslation} from 'react-i18next';
import {OrderFormScreen} from '@/entities/order/ui/form/OrderFormScreen';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {Button} from '@/shared/ui/Button';
import {useOrderEditor} from '../model/useOrderEditor';

export function OrderEditorScreen({route: {params}}: ScreenProps<'OrderEditor'>) {
  const {t} = useTranslation();
  const {form, saveOrder} = useOrderEditor(params);
  return (
    <OrderFormScreen
      form={form}
      title={params.orderId ? t('orders.editTitle') : t('orders.newTitle')}
      footer={<Button label={t('common.save')} isLoading={form.isSaving} onPress={saveOrder} />}
    />
  );
}
