import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Package from 'lucide-react-native/icons/package';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import type {RouteStop} from '@domain/stop';
import {StopMarker} from '@/entities/stop/ui/StopMarker';
import {joinParts} from '@/shared/i18n/joinParts';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/Sheet';
import {canRemoveStop, moveStop} from '../model/stopSequence';
import type {RoutePlanner} from '../model/useRoutePlanner';

interface StopSheetProps {
  planner: RoutePlanner;
  stop: RouteStop;
  onClose: () => void;
}

/** The actions on one stop. It stays open after a move, so that the stop can be moved further. */
export function StopSheet({planner, stop, onClose}: StopSheetProps) {
  const {t} = useTranslation();
  const {draft} = planner;
  const {orderId} = stop;
  const index = draft.stops.indexOf(stop);
  const isRemovable = canRemoveStop(draft.stops, stop.id) && (orderId === null || planner.canChangeOrders);
  const moves = [
    {icon: ArrowUp, label: t('planner.stop.moveUp'), toIndex: index - 1},
    {icon: ArrowDown, label: t('planner.stop.moveDown'), toIndex: index + 1},
  ];

  function formatPosition(stopIndex: number): string {
    return t('planner.stop.position', {number: stopIndex + 1, total: draft.stops.length});
  }

  function moveToIndex(toIndex: number) {
    if (planner.tryMoveStop(index, toIndex))
      AccessibilityInfo.announceForAccessibility(formatPosition(toIndex));
  }

  function openOrder() {
    onClose();
    if (orderId) planner.openOrder(orderId);
  }

  function removeStop() {
    onClose();
    planner.removeStop(stop.id);
  }

  return (
    <Sheet title={stop.name} onClose={onClose}>
      <ListRow
        leading={<StopMarker kind={stop.kind} stopNumber={index + 1} status={stop.status} />}
        title={joinParts(stop.kind !== 'waypoint' && t(`stop.kinds.${stop.kind}`), formatPosition(index))}
        subtitle={stop.address}
      />
      <Row gap={12}>
        {moves.map(({icon, label, toIndex}) => (
          <Button
            key={label}
            variant="secondary"
            icon={icon}
            label={label}
            isDisabled={moveStop(draft, index, toIndex).outcome !== 'moved'}
            onPress={() => moveToIndex(toIndex)}
            style={styles.moveButton}
          />
        ))}
      </Row>
      {orderId && (
        <Button variant="secondary" icon={Package} label={t('planner.stop.openOrder')} onPress={openOrder} />
      )}
      {isRemovable && (
        <Button
          variant="danger"
          icon={Trash}
          label={orderId ? t('planner.stop.removeOrder') : t('planner.stop.remove')}
          onPress={removeStop}
        />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({moveButton: {flex: 1}});
