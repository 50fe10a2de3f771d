import {useCallback, useEffect, useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface Confirmation {
  title: string;
  /** Shown between the title and the message. */
  details?: ReactNode;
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

  // A confirmation that another one replaces counts as declined.
  useEffect(() => () => pending?.resolve(false), [pending]);

  function resolveConfirmation(isConfirmed: boolean) {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ContextProvider value={requestConfirmation}>
      {children}
      {pending && (
        <Sheet title={pending.title} onClose={() => resolveConfirmation(false)}>
          {pending.details}
          <Text color="textSecondary">{pending.message}</Text>
          <Button
            variant={pending.isDestructive ? 'destructive' : 'primary'}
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
