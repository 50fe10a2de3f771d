import type {ComponentType} from 'react';
import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import type {HazardClass} from '@domain/hazmat';
import {SIGN_COLORS, SIGN_SIZE, SignText} from '@/entities/hazard/ui/SignParts';
import {
  BiohazardSymbol,
  CorrosionSymbol,
  ExplosionSymbol,
  FlameSymbol,
  GasCylinderSymbol,
  OxidizerSymbol,
  RadiationSymbol,
  SkullSymbol,
} from './HazardSymbols';

const {red, blue, white, black, orange, gold} = SIGN_COLORS;
const GREEN = '#0B8A43';
const EDGE_COLOR = '#8593A8';

const OUTLINE = 'M24 1L47 24 24 47 1 24Z';
const INNER_BORDER = 'M24 3.8L44.2 24 24 44.2 3.8 24Z';
const UPPER_HALF = 'M24 1L47 24H1Z';
const LOWER_HALF = 'M3.8 24H44.2L24 44.2Z';

/** Returns seven vertical stripes inside `INNER_BORDER`, which end at the centre line unless `isFullHeight`. */
function createStripesPath(isFullHeight: boolean): string {
  const getTop = (x: number) => 3.8 + Math.abs(x - 24);
  const getBottom = (x: number) => (isFullHeight ? SIGN_SIZE - getTop(x) : 24);
  return Array.from({length: 7}, (_value, index) => {
    const left = 7.8 + index * 5;
    const right = left + 2.4;
    return `M${left} ${getTop(left)}L${right} ${getTop(right)}V${getBottom(right)}L${left} ${getBottom(left)}Z`;
  }).join('');
}

interface LabelDesign {
  background: string;
  pattern?: {path: string; color: string};
  Pictogram?: ComponentType;
  foreground?: string;
  numberColor?: string;
}

/** After the label models of ADR 5.2.2.2.2. */
const DESIGNS: Record<HazardClass, LabelDesign> = {
  '1': {background: orange, Pictogram: ExplosionSymbol},
  '2': {background: GREEN, Pictogram: GasCylinderSymbol, foreground: white},
  '3': {background: red, Pictogram: FlameSymbol, foreground: white},
  '4.1': {background: white, pattern: {path: createStripesPath(true), color: red}, Pictogram: FlameSymbol},
  '4.2': {
    background: white,
    pattern: {path: LOWER_HALF, color: red},
    Pictogram: FlameSymbol,
    numberColor: white,
  },
  '4.3': {background: blue, Pictogram: FlameSymbol, foreground: white},
  '5.1': {background: gold, Pictogram: OxidizerSymbol},
  '5.2': {background: gold, pattern: {path: UPPER_HALF, color: red}, Pictogram: FlameSymbol},
  '6.1': {background: white, Pictogram: SkullSymbol},
  '6.2': {background: white, Pictogram: BiohazardSymbol},
  '7': {background: white, pattern: {path: UPPER_HALF, color: gold}, Pictogram: RadiationSymbol},
  '8': {
    background: white,
    pattern: {path: LOWER_HALF, color: black},
    Pictogram: CorrosionSymbol,
    numberColor: white,
  },
  '9': {background: white, pattern: {path: createStripesPath(false), color: black}},
};

/** Decorative: the enclosing element names the class. */
export function HazardDiamond({hazardClass, size = 56}: {hazardClass: HazardClass; size?: number}) {
  const {background, pattern, Pictogram, foreground = black, numberColor = foreground} = DESIGNS[hazardClass];
  // Only the labels of class 5 print their division.
  const printedNumber = hazardClass.startsWith('5') ? hazardClass : hazardClass.charAt(0);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${SIGN_SIZE} ${SIGN_SIZE}`}>
        <Path d={OUTLINE} fill={background} stroke={EDGE_COLOR} strokeWidth={0.5} strokeLinejoin="round" />
        {pattern && <Path d={pattern.path} fill={pattern.color} />}
        <Path d={INNER_BORDER} fill="none" stroke={foreground} strokeWidth={0.7} />
        <G color={foreground} fill={foreground}>
          {Pictogram && <Pictogram />}
        </G>
        <SignText text={printedNumber} fontSize={10} centerY={33} color={numberColor} />
      </Svg>
    </View>
  );
}
