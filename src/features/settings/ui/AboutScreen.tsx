import ExternalLink from 'lucide-react-native/icons/external-link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '@/shared/services/services';
import {Banner} from '@/shared/ui/Banner';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {Logo} from '@/shared/ui/Logo';
import {Screen} from '@/shared/ui/Screen';
import {SectionCard} from '@/shared/ui/SectionCard';
import {Text} from '@/shared/ui/Text';
import {useToast} from '@/shared/ui/ToastProvider';
import {useAttributions} from '../model/useAttributions';

export function AboutScreen() {
  const {t} = useTranslation();
  const {system} = useServices();
  const {showError} = useToast();
  const attributions = useAttributions();

  return (
    <Screen title={t('about.title')}>
      <Card>
        <Row gap={16}>
          <Logo size={64} />
          <Column grow>
            <Text variant="figure">{t('common.appName')}</Text>
            <Text variant="secondary">{t('about.version', {version: system.appVersion})}</Text>
          </Column>
        </Row>
        <Banner tone="warning" icon={TriangleAlert} message={t('about.disclaimer')} />
      </Card>
      <SectionCard title={t('about.sources')}>
        {attributions.map(({subject, credit, url}, index) => (
          <Fragment key={subject}>
            {index > 0 && <Divider />}
            <ListRow
              title={subject}
              subtitle={credit}
              trailing={url ? <Icon icon={ExternalLink} size={18} /> : null}
              onPress={url ? () => void system.openUrl(url).catch(showError) : undefined}
            />
          </Fragment>
        ))}
      </SectionCard>
      <Text variant="secondary" align="center">
        {t('about.translations')}
      </Text>
    </Screen>
  );
}
