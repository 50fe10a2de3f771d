import {useCallback, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type PendingConfirmation = Confirmation & {resolve: (isConfirmed: boolean) => void};

const [ContextProvider, useConfirm] = createRequiredContext<RequestConfirmation>('Confirm');
export {useConfirm};

export function ConfirmProvider({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation => new Promise(resolve => setPending({...confirmation, resolve})),
    [],
  );

  function resolveConfirmation(isConfirmed: boolean) {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ContextProvider value={requestConfirmation}>
      {children}
      {pending && (
        <Sheet title={pending.title} onClose={() => resolveConfirmation(false)}>
          <Text color="textSecondary">{pending.message}</Text>
          <Button
            variant={pending.isDestructive ? 'danger' : 'primary'}
            label={pending.confirmLabel}
            onPress={() => resolveConfirmation(true)}
          />
          <Button
            variant="secondary"
            label={pending.cancelLabel ?? t('common.cancel')}
            onPress={() => resolveConfirmation(false)}
          />
        </Sheet>
      )}
    </ContextProvider>
  );
}
