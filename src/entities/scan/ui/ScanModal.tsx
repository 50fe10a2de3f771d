import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {FullScreenModal} from '@/shared/ui/FullScreenModal';
import {Screen} from '@/shared/ui/Screen';

export function ScanModal({onClose, children}: PropsWithChildren<{onClose: () => void}>) {
  const {t} = useTranslation();
  return (
    <FullScreenModal onBack={onClose}>
      <Screen title={t('invoiceScan.document')} isScrollable={false} onBack={onClose}>
        {children}
      </Screen>
    </FullScreenModal>
  );
}
