// Coordinates are metres: x from the rear to the front, y up from the road.
import {Circle, G, Path, Rect} from 'react-native-svg';
import type {VehicleProfile} from '@domain/vehicle';
import {useTheme} from '@/shared/theme/theme';

export type VehicleShape = Pick<VehicleProfile, 'type' | 'heightM' | 'lengthM' | 'axleCount'>;

// Outlines in a 100 × 100 box that is stretched to the vehicle's length and height.
const OUTLINES = {
  car: {
    body: 'M2 17Q0 17 0 26V52L5 92Q6 100 11 100H55Q60 100 63 93L76 62L94 54Q100 51 100 36V26Q100 17 97 17Z',
    windows: 'M8 64L11 89H27V64ZM30 64V89H46V64ZM49 64V89H57Q59 89 60 86L69 64Z',
  },
  van: {
    body: 'M2 13Q0 13 0 18V94Q0 100 3 100H68Q73 100 76 92L88 57L97 49Q100 46 100 38V19Q100 13 97 13Z',
    windows: 'M64 57V84H74L83 57Z',
  },
  cab: {
    body: 'M0 0V92Q0 100 12 100H52Q74 100 82 88L97 50Q100 44 100 36V6Q100 0 90 0Z',
    windows: 'M38 52V80H74L86 52Z',
  },
};

const MIN_ARTICULATED_LENGTH_M = 12.5;

function Outline({name, widthM, heightM}: {name: keyof typeof OUTLINES; widthM: number; heightM: number}) {
  const {colors} = useTheme();
  return (
    <G transform={`scale(${widthM / 100} ${heightM / 100})`}>
      <Path d={OUTLINES[name].body} fill={colors.brand} />
      <Path d={OUTLINES[name].windows} fill={colors.onBrand} opacity={0.78} />
    </G>
  );
}

function Wheels({positionsM, radiusM}: {positionsM: number[]; radiusM: number}) {
  const {colors, isDark} = useTheme();
  return positionsM.map((positionM, index) => (
    <G key={index} transform={`translate(${positionM} ${radiusM})`}>
      <Circle r={radiusM * 1.16} fill={colors.cardBackground} />
      <Circle r={radiusM} fill={isDark ? colors.inputBorder : colors.textPrimary} />
      <Circle r={radiusM * 0.42} fill={colors.chipBackground} />
    </G>
  ));
}

/** Returns a steering axle, the drive axle of a tractor unit if there is one, and a rear group. */
function getTruckAxlePositionsM(
  {lengthM, axleCount}: VehicleShape,
  cabLengthM: number,
  wheelRadiusM: number,
): number[] {
  const steeringAxleM = lengthM - cabLengthM * 0.55;
  const isArticulated = lengthM >= MIN_ARTICULATED_LENGTH_M && axleCount > 2;
  const frontPositionsM = isArticulated ? [steeringAxleM, steeringAxleM - 3.6] : [steeringAxleM];
  const rearAxleCount = axleCount - frontPositionsM.length;
  const spacingM = Math.min(wheelRadiusM * 2.6, (lengthM * 0.55) / rearAxleCount);
  const firstPositionM = Math.max(wheelRadiusM * 1.5, lengthM * 0.23 - (spacingM * (rearAxleCount - 1)) / 2);
  return [
    ...frontPositionsM,
    ...Array.from({length: rearAxleCount}, (_axle, index) => firstPositionM + index * spacingM),
  ];
}

function TruckSideView(vehicle: VehicleShape) {
  const {colors} = useTheme();
  const {heightM, lengthM} = vehicle;
  const wheelRadiusM = Math.min(heightM * 0.135, lengthM * 0.09);
  const cabLengthM = Math.min(2.5, lengthM * 0.24);
  const floorHeightM = wheelRadiusM * 2.1;

  return (
    <>
      <Rect
        x={0.3}
        y={wheelRadiusM * 1.2}
        width={lengthM - cabLengthM}
        height={wheelRadiusM * 0.9}
        fill={colors.inputBorder}
      />
      <Rect
        y={floorHeightM}
        width={lengthM - cabLengthM * 1.1}
        height={heightM - floorHeightM}
        rx={0.2}
        fill={colors.chipBackground}
        stroke={colors.inputBorder}
        strokeWidth={0.08}
      />
      <G transform={`translate(${lengthM - cabLengthM} ${wheelRadiusM})`}>
        <Outline name="cab" widthM={cabLengthM} heightM={heightM * 0.9 - wheelRadiusM} />
      </G>
      <Wheels positionsM={getTruckAxlePositionsM(vehicle, cabLengthM, wheelRadiusM)} radiusM={wheelRadiusM} />
    </>
  );
}

export function VehicleSideView(vehicle: VehicleShape) {
  const {type, heightM, lengthM} = vehicle;
  if (type === 'truck') return <TruckSideView {...vehicle} />;
  return (
    <>
      <Outline name={type} widthM={lengthM} heightM={heightM} />
      <Wheels positionsM={[lengthM * 0.2, lengthM * 0.81]} radiusM={Math.min(0.37, heightM * 0.19)} />
    </>
  );
}
