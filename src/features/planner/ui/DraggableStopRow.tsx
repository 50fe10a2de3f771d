import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {RouteStop} from '@domain/stop';
import {getLaterInstant} from '@domain/time';
import {BreakRows} from '@/entities/route/ui/BreakRows';
import {StopRow} from '@/entities/stop/ui/StopRow';
import {createThemedStyles} from '@/shared/theme/theme';
import {FLOATING_SHADOW, SIZES} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/Layout';
import {getReturnStop, isStopMovable} from '../model/stopSequence';
import type {RoutePlanner} from '../model/useRoutePlanner';

interface DraggableStopRowProps {
  planner: RoutePlanner;
  stop: RouteStop;
  isDragged: boolean;
  onDragStart: () => void;
  onPress: () => void;
}

/** The handle is hidden from screen readers, whose users move a stop in the sheet that `onPress` opens. */
export function DraggableStopRow({planner, stop, isDragged, onDragStart, onPress}: DraggableStopRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {stops, plan, isStale} = planner.preview;
  const {start, fields, openedAt} = planner.draft;
  const tour = {start, stops};
  const name = stop === getReturnStop(tour) ? t('planner.options.returnToStart') : stop.name;

  return (
    <Column
      gap={10}
      testID={isDragged ? 'dragged-stop' : undefined}
      style={[styles.row, isDragged && styles.dragged]}>
      {plan && !isStale && <BreakRows plan={plan} stop={stop} />}
      <Row gap={0} align="stretch" style={styles.stop}>
        <Column grow>
          <StopRow
            stop={{...stop, name}}
            stopNumber={stops.indexOf(stop) + 1}
            referenceDate={new Date(getLaterInstant(fields.startAt, openedAt))}
            onPress={onPress}
          />
        </Column>
        {isStopMovable(tour, stop) ? (
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID="drag-handle"
            onPressIn={onDragStart}
            style={styles.handle}>
            <Icon icon={GripVertical} size={20} />
          </Pressable>
        ) : (
          <View style={styles.handle} />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingLeft: 16,
    paddingRight: SIZES.touchTarget,
    paddingVertical: 5,
    backgroundColor: colors.cardBackground,
  },
  stop: {marginRight: -SIZES.touchTarget},
  dragged: {boxShadow: FLOATING_SHADOW},
  handle: {
    width: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
