import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {StopName} from '@/entities/stop/ui/StopName';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import type {RoutePreview} from '../model/useRoutePreview';

export function RouteEnds({preview: {input, openSearch}}: {preview: RoutePreview}) {
  const {t} = useTranslation();
  return (
    <Row>
      <Column grow>
        {input.destination && <StopName role="heading" name={input.destination.name} numberOfLines={2} />}
        {input.start && (
          <Text variant="secondary" numberOfLines={1}>
            {t('routePreview.from', {name: input.start.name})}
          </Text>
        )}
      </Column>
      <IconButton
        variant="filled"
        icon={LocateFixed}
        label={t('routePreview.changeStart')}
        onPress={() => openSearch('start')}
      />
      <IconButton
        variant="filled"
        icon={Search}
        label={t('routePreview.changeDestination')}
        onPress={() => openSearch('destination')}
      />
    </Row>
  );
}
