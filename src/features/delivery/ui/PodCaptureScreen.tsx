import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {Order} from '@domain/order';
import {FormTextField} from '@/shared/forms/FormTextField';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {useIsOnline} from '@/shared/services/useIsOnline';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {usePodCapture} from '../model/usePodCapture';
import type {PodLocationState} from '../model/usePodLocation';
import {useRouteStop, type StopContext} from '../model/useRouteStop';
import {LocationRow} from './LocationRow';
import {PhotoCaptureCard} from './PhotoCaptureCard';
import {SignatureCard} from './SignatureCard';
import {StopUnavailableScreen} from './StopUnavailableScreen';

function LocationCard({location, isSearching, isDenied, openSettings}: PodLocationState) {
  const {t} = useTranslation();
  return (
    <Card variant="list" style={styles.locationCard}>
      {isSearching ? (
        <ListRow title={t('pod.location.searching')} leading={<ActivityIndicator />} />
      ) : (
        <LocationRow location={location} warningHint={t('pod.location.warningHint')} />
      )}
      {isDenied && (
        <Button isCompact variant="link" label={t('common.openSettings')} onPress={openSettings} />
      )}
    </Card>
  );
}

function PodCaptureForm({context, order}: {context: StopContext; order: Order}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const capture = usePodCapture(context, order);
  const {control, proofError, saveError} = capture;

  return (
    <Screen
      title={t('pod.title')}
      banner={!isOnline && <Banner isFullWidth tone="warning" icon={CloudOff} message={t('pod.offline')} />}
      footer={
        <>
          {proofError ? <Banner tone="danger" message={proofError} /> : null}
          {saveError && <ErrorBanner error={saveError} />}
          <Button label={t('pod.confirm')} isLoading={capture.isSaving} onPress={capture.submitPod} />
        </>
      }>
      <SignatureCard onChange={capture.setSignaturePath}>
        <FormTextField
          control={control}
          name="signerName"
          label={t('pod.signedBy')}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
        />
      </SignatureCard>
      <PhotoCaptureCard photos={capture.photos} />
      <LocationCard {...capture.locationState} />
      <Card>
        <FormTextField
          control={control}
          name="remarks"
          label={t('pod.remarks')}
          placeholder={t('pod.remarksPlaceholder')}
          multiline
        />
      </Card>
    </Screen>
  );
}

export function PodCaptureScreen({route: {params}}: ScreenProps<'PodCapture'>) {
  // The form keeps the stop as it was on opening, so that a sync that removes it cannot discard a signature.
  const [context] = useState(useRouteStop(params));
  return context?.order ? (
    <PodCaptureForm context={context} order={context.order} />
  ) : (
    <StopUnavailableScreen />
  );
}

const styles = StyleSheet.create({locationCard: {gap: 0, paddingVertical: 6}});
