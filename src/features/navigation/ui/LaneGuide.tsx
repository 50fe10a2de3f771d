import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {G} from 'react-native-svg';
import type {Lane} from '@domain/directions';
import {Row} from '@/shared/ui/Layout';
import {ARROW_VIEW_BOX, LANE_SHAPES} from './arrowPaths';
import {Arrow, INACTIVE_OPACITY} from './ManeuverArrow';

const LANE_SIZE = 38;
const ARROW_WEIGHT = 0.85;

function LaneArrows({lane: {directions, activeDirection}}: {lane: Lane}) {
  const markedDirections = directions.length > 0 ? directions : (['straight'] as const);
  return (
    <View style={styles.lane}>
      <Svg width="100%" height={LANE_SIZE} viewBox={ARROW_VIEW_BOX}>
        <G opacity={INACTIVE_OPACITY}>
          {markedDirections.map(direction => (
            <Arrow key={direction} shape={LANE_SHAPES[direction]} weight={ARROW_WEIGHT} />
          ))}
        </G>
        {activeDirection && <Arrow shape={LANE_SHAPES[activeDirection]} weight={ARROW_WEIGHT} />}
      </Svg>
    </View>
  );
}

export function LaneGuide({lanes}: {lanes: Lane[]}) {
  const {t} = useTranslation();
  const laneNumbers = lanes.flatMap((lane, index) => (lane.activeDirection ? [index + 1] : []));
  return (
    <Row
      grow
      gap={2}
      accessible
      role="img"
      aria-label={t('navigation.lanes', {lanes: laneNumbers.join(', ')})}>
      {lanes.map((lane, index) => (
        <LaneArrows key={index} lane={lane} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({lane: {width: LANE_SIZE, flexShrink: 1}});
