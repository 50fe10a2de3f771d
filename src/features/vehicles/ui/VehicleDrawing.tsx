import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {G, Path, Rect, Text as SvgText} from 'react-native-svg';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useTheme} from '@/shared/theme/theme';
import {FONTS} from '@/shared/theme/tokens';
import {VehicleSideView, type VehicleShape} from './VehicleSideView';

export const MAX_DRAWING_HEIGHT = 136;
const CANVAS = {width: 326, height: MAX_DRAWING_HEIGHT};
const VEHICLE_AREA = {left: 60, width: 262, height: 100, groundY: 106};
const LABEL = {width: 56, height: 18};
const TICK_LENGTH = 12;

function DimensionLabel({x, y, text}: {x: number; y: number; text: string}) {
  const {colors} = useTheme();
  return (
    <>
      <Rect x={x - LABEL.width / 2} y={y - LABEL.height / 2} {...LABEL} fill={colors.cardBackground} />
      <SvgText
        x={x}
        y={y + 4.5}
        textAnchor="middle"
        fontFamily={FONTS.bold}
        fontWeight="700"
        fontSize={13}
        fill={colors.brandText}>
        {text}
      </SvgText>
    </>
  );
}

/** Draws the vehicle to scale, with dimension lines for its height and length. */
export function VehicleDrawing({vehicle}: {vehicle: VehicleShape}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatMeters} = useFormatters();
  const height = formatMeters(vehicle.heightM);
  const length = formatMeters(vehicle.lengthM);

  const {groundY} = VEHICLE_AREA;
  const scale = Math.min(VEHICLE_AREA.width / vehicle.lengthM, VEHICLE_AREA.height / vehicle.heightM);
  const rearX = VEHICLE_AREA.left + (VEHICLE_AREA.width - vehicle.lengthM * scale) / 2;
  const frontX = rearX + vehicle.lengthM * scale;
  const roofY = groundY - vehicle.heightM * scale;
  const heightLineX = rearX - 32;
  const lengthLineY = groundY + 18;
  const tickX = heightLineX - TICK_LENGTH / 2;
  const topY = roofY - TICK_LENGTH / 2;
  const visibleHeight = CANVAS.height - topY;
  const tickY = lengthLineY - TICK_LENGTH / 2;

  return (
    <View accessible role="img" aria-label={t('vehicles.drawing', {height, length})}>
      <Svg width="100%" height={visibleHeight} viewBox={`0 ${topY} ${CANVAS.width} ${visibleHeight}`}>
        <G transform={`translate(${rearX} ${groundY}) scale(${scale} ${-scale})`}>
          <VehicleSideView {...vehicle} />
        </G>
        <G stroke={colors.brandText} strokeWidth={1.5} fill="none">
          <Path
            d={`M${heightLineX} ${roofY}V${groundY}M${tickX} ${roofY}h${TICK_LENGTH}M${tickX} ${groundY}h${TICK_LENGTH}`}
          />
          <Path
            d={`M${rearX} ${lengthLineY}H${frontX}M${rearX} ${tickY}v${TICK_LENGTH}M${frontX} ${tickY}v${TICK_LENGTH}`}
          />
        </G>
        <DimensionLabel x={heightLineX} y={(roofY + groundY) / 2} text={height} />
        <DimensionLabel x={(rearX + frontX) / 2} y={lengthLineY} text={length} />
      </Svg>
    </View>
  );
}
