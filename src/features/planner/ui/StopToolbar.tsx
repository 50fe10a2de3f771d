import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import type {RoutePlanner} from '../model/useRoutePlanner';
import {RouteOptionsSheet} from './RouteOptionsSheet';

export function StopToolbar({planner}: {planner: RoutePlanner}) {
  const {t} = useTranslation();
  const optionsSheet = useDisclosure();
  const {draft, optimization} = planner;

  return (
    <Row wrap justify="space-between">
      <Text role="heading" variant="heading">
        {t('routeFigures.stopCount', {count: draft.stops.length})}
      </Text>
      <Row>
        {planner.canChangeOrders && (
          <IconButton
            variant="filled"
            icon={Plus}
            label={t('planner.addOrders')}
            onPress={planner.orderPicker.open}
          />
        )}
        <IconButton
          variant="filled"
          icon={SlidersHorizontal}
          label={t('planner.options.title')}
          onPress={optionsSheet.open}
        />
        <Button
          isCompact
          variant="secondary"
          icon={Sparkles}
          label={t('planner.optimize.action')}
          isDisabled={!optimization.isAvailable}
          isLoading={optimization.isRunning}
          onPress={optimization.optimizeStops}
        />
      </Row>
      {optionsSheet.isOpen && <RouteOptionsSheet draft={draft} onClose={optionsSheet.close} />}
    </Row>
  );
}
