import {usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useConfirm} from '@/shared/ui/ConfirmProvider';

/** Asks before the user leaves a screen with unsaved changes. Call `disableGuard` once they are saved. */
export function useDiscardGuard(hasChanges: boolean) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, ({data: {action}}) => {
    if (isDisabledRef.current) return navigation.dispatch(action);
    void requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    }).then(isConfirmed => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  function disableGuard() {
    isDisabledRef.current = true;
  }

  return {disableGuard};
}
