import {useMember} from '@/entities/user/model/member';
import {hasErrorCode} from '@/shared/api/apiError';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {useServices} from '@/shared/services/services';
import {useIsOnline} from '@/shared/services/useIsOnline';
import {useToast} from '@/shared/ui/ToastProvider';
import {useScanUpload} from './useScanUpload';

/** Sending the same photo again cannot succeed after these errors. */
const PHOTO_ERROR_CODES = [
  'scan_unreadable',
  'scan_image_invalid',
  'scan_image_too_small',
  'scan_image_too_large',
  'payload_too_large',
];

export function useInvoiceScan() {
  const {imagePicker} = useServices();
  const navigation = useAppNavigation();
  const {showError} = useToast();
  const {isReadOnly} = useMember();
  const isOnline = useIsOnline();
  const camera = useDisclosure();
  const {upload, uploadedFraction, resetUpload} = useScanUpload();

  function scanPhoto(photoUri: string) {
    camera.close();
    upload.mutate(photoUri);
  }

  async function pickPhoto() {
    const photoUri = await imagePicker.pickImage();
    if (photoUri) scanPhoto(photoUri);
  }

  return {
    upload,
    uploadedFraction,
    camera,
    isOnline,
    isReadOnly,
    isPhotoRefused: PHOTO_ERROR_CODES.some(code => hasErrorCode(upload.error, code)),
    scanPhoto,
    resetUpload,
    pickPhoto: () => void pickPhoto().catch(showError),
    openOrderEditor: () => navigation.replace('OrderEditor', {}),
  };
}

export type InvoiceScan = ReturnType<typeof useInvoiceScan>;
