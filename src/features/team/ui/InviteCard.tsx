import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '@/shared/ui/Button';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import {Row} from '@/shared/ui/Layout';
import {SectionCard} from '@/shared/ui/SectionCard';
import {Skeleton} from '@/shared/ui/Skeleton';
import {Text} from '@/shared/ui/Text';
import {useInvite} from '../model/useInvite';
import {CodePlate, PLATE_HEIGHT} from './CodePlate';

export function InviteCard() {
  const {t} = useTranslation();
  const {inviteCode, error, isRotating, reload, rotateCode, shareCode} = useInvite();
  const placeholder = error ? (
    <ErrorBanner error={error} onRetry={reload} />
  ) : (
    <Skeleton height={PLATE_HEIGHT} />
  );

  return (
    <SectionCard title={t('team.invite.code')}>
      {inviteCode ? <CodePlate code={inviteCode} /> : placeholder}
      <Text variant="secondary">{t('team.invite.hint')}</Text>
      <Row wrap gap={12}>
        <Button
          variant="secondary"
          icon={RotateCw}
          label={t('team.invite.rotate')}
          isLoading={isRotating}
          isDisabled={!inviteCode}
          onPress={rotateCode}
          style={styles.button}
        />
        <Button
          icon={Share2}
          label={t('team.invite.share')}
          isDisabled={!inviteCode}
          onPress={shareCode}
          style={styles.button}
        />
      </Row>
    </SectionCard>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
