import Plus from 'lucide-react-native/icons/plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DriverSheet} from '@/entities/route/ui/DriverSheet';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/Layout';
import type {RoutePlanner} from '../model/useRoutePlanner';

export function PlannerFooter({planner}: {planner: RoutePlanner}) {
  const {t} = useTranslation();
  const driverSheet = useDisclosure();
  if (!planner.draft.hasStops && planner.canChangeOrders)
    return <Button icon={Plus} label={t('planner.addOrders')} onPress={planner.orderPicker.open} />;

  return (
    <Row gap={12}>
      {planner.canAssign && (
        <Button
          variant="secondary"
          icon={UserRoundPlus}
          label={t('route.assign')}
          isDisabled={!planner.canSave || planner.isSaving}
          onPress={driverSheet.open}
          style={styles.button}
        />
      )}
      <Button
        label={t('common.save')}
        isDisabled={!planner.canSave}
        isLoading={planner.isSaving}
        onPress={planner.saveRoute}
        style={styles.button}
      />
      {driverSheet.isOpen && (
        <DriverSheet
          driverId={planner.draft.fields.driverId}
          onSelect={planner.assignRoute}
          onClose={driverSheet.close}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({button: {flex: 1}});
