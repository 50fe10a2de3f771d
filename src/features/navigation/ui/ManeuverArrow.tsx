import Flag from 'lucide-react-native/icons/flag';
import Ship from 'lucide-react-native/icons/ship';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import type {Maneuver} from '@domain/directions';
import {useTheme} from '@/shared/theme/theme';
import {Icon} from '@/shared/ui/Icon';
import {getManeuverText} from '../model/maneuverText';
import {ARROW_VIEW_BOX, getManeuverShape, MIRROR_TRANSFORM, type ArrowShape} from './arrowPaths';

export const INACTIVE_OPACITY = 0.35;
const SHAFT_WIDTH = 6;
const HEAD_PATH = 'M-9 0L0-11L9 0Z';

/** `weight` scales the width of the shaft and the size of the head. */
export function Arrow({shape, weight = 1}: {shape: ArrowShape; weight?: number}) {
  const color = useTheme().colors.onBrand;
  const [x, y, angleDeg] = shape.head;
  return (
    <G
      fill="none"
      stroke={color}
      strokeWidth={SHAFT_WIDTH * weight}
      strokeLinecap="round"
      strokeLinejoin="round"
      transform={shape.isMirrored ? MIRROR_TRANSFORM : undefined}>
      {shape.branch ? <Path d={shape.branch} opacity={INACTIVE_OPACITY} /> : null}
      <Path d={shape.shaft} />
      <Path
        d={HEAD_PATH}
        fill={color}
        strokeWidth={2}
        transform={`translate(${x} ${y}) rotate(${angleDeg}) scale(${weight})`}
      />
    </G>
  );
}

export function ManeuverArrow({maneuver, size}: {maneuver: Maneuver; size: number}) {
  const {t} = useTranslation();
  const {type} = maneuver;
  return (
    <View accessible role="img" aria-label={getManeuverText(t, maneuver)}>
      {type === 'arrive' || type === 'ferry' ? (
        <View style={{padding: size / 8}}>
          <Icon icon={type === 'arrive' ? Flag : Ship} color="onBrand" size={size * 0.75} strokeWidth={2.5} />
        </View>
      ) : (
        <Svg width={size} height={size} viewBox={ARROW_VIEW_BOX}>
          <Arrow shape={getManeuverShape(maneuver)} weight={type === 'roundabout' ? 0.8 : 1} />
        </Svg>
      )}
    </View>
  );
}
