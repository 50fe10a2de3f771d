import {createPhoneUrl} from '@domain/phoneUrl';
import {useServices} from '@/shared/services/services';
import {useToast} from '@/shared/ui/ToastProvider';

export function useCallContact(): (phoneNumber: string) => void {
  const {system} = useServices();
  const {showError} = useToast();
  return phoneNumber => void system.openUrl(createPhoneUrl(phoneNumber)).catch(showError);
}
