import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import {useTranslation} from 'react-i18next';
import {TrialBanner} from '@/entities/user/ui/TrialBanner';
import {PhotoCameraModal} from '@/shared/camera/PhotoCameraModal';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ErrorState} from '@/shared/ui/ErrorState';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';
import {useInvoiceScan, type InvoiceScan} from '../model/useInvoiceScan';
import {RetakeAdvice, ScanIntro} from './ScanAdvice';
import {ScanProgress} from './ScanProgress';
import {ScanReview} from './ScanReview';

function CaptureBanner({isReadOnly, isOnline, openOrderEditor}: InvoiceScan) {
  const {t} = useTranslation();
  if (isReadOnly) return <TrialBanner />;
  if (isOnline) return null;
  const action = {label: t('invoiceScan.typeOrder'), onPress: openOrderEditor};
  return (
    <Banner
      isFullWidth
      tone="warning"
      icon={CloudOff}
      message={t('errors.needs_connection')}
      action={action}
    />
  );
}

function ScanCapture(invoiceScan: InvoiceScan) {
  const {t} = useTranslation();
  const {upload, camera, isReadOnly, pickPhoto, scanPhoto, openOrderEditor} = invoiceScan;
  const manualEntry = {icon: Keyboard, label: t('invoiceScan.typeOrder'), onPress: openOrderEditor};
  const galleryButton = (
    <Button
      isCompact
      variant="secondary"
      icon={Images}
      label={t('invoiceScan.fromGallery')}
      isDisabled={isReadOnly}
      onPress={pickPhoto}
    />
  );

  return (
    <Screen
      title={t('invoiceScan.title')}
      actions={!isReadOnly && <IconButton {...manualEntry} color="onBrand" />}
      banner={<CaptureBanner {...invoiceScan} />}
      footer={
        <>
          {galleryButton}
          <Button
            icon={Camera}
            label={upload.isError ? t('invoiceScan.retake') : t('camera.takePhoto')}
            isDisabled={isReadOnly}
            onPress={camera.open}
          />
        </>
      }>
      {upload.isError ? <RetakeAdvice photoUri={upload.variables} error={upload.error} /> : <ScanIntro />}
      {camera.isOpen && (
        <PhotoCameraModal
          title={t('invoiceScan.title')}
          subject="document"
          fallbackMessage={t('invoiceScan.cameraFallback')}
          fallbackActions={
            <>
              {galleryButton}
              <Button {...manualEntry} isCompact variant="secondary" />
            </>
          }
          onPhoto={scanPhoto}
          onClose={camera.close}
        />
      )}
    </Screen>
  );
}

export function InvoiceScanScreen() {
  const {t} = useTranslation();
  const invoiceScan = useInvoiceScan();
  const {upload, uploadedFraction, isPhotoRefused, scanPhoto, resetUpload} = invoiceScan;

  if (upload.isSuccess) return <ScanReview scan={upload.data} photoUri={upload.variables} />;
  if (upload.isIdle || isPhotoRefused) return <ScanCapture {...invoiceScan} />;
  return (
    <Screen
      title={t('invoiceScan.title')}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={resetUpload} />}>
      {upload.isError ? (
        <ErrorState error={upload.error} onRetry={() => scanPhoto(upload.variables)} />
      ) : (
        <ScanProgress photoUri={upload.variables} uploadedFraction={uploadedFraction} />
      )}
    </Screen>
  );
}
