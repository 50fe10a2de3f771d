import {Path} from 'react-native-svg';
import type {LimitKind} from '@domain/directions';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {ProhibitionDisc, SIGN_COLORS, SignText} from './SignParts';

// Road signs use the SI symbols in every country.
const LAYOUTS: Record<LimitKind, {unit: string; symbolPath: string; textWidth: number; centerY: number}> = {
  height: {unit: 'm', symbolPath: 'M19 8h10l-5 6ZM19 40h10l-5-6Z', textWidth: 33, centerY: 24},
  width: {unit: 'm', symbolPath: 'M6 20v8l4-4ZM42 20v8l-4-4Z', textWidth: 27, centerY: 24},
  length: {
    unit: 'm',
    symbolPath: 'M14 12h14v8H14ZM29 14h4l2 3v3h-6ZM16 21a2 2 0 0 0 4 0ZM29 21a2 2 0 0 0 4 0Z',
    textWidth: 24,
    centerY: 31,
  },
  weight: {unit: 't', symbolPath: '', textWidth: 33, centerY: 24},
  axle_load: {
    unit: 't',
    symbolPath: 'M14 28h4v9h-4ZM30 28h4v9h-4ZM18 31.5h12v2H18Z',
    textWidth: 27,
    centerY: 20,
  },
};

const MAX_FONT_SIZE = 17;
const AVERAGE_CHARACTER_WIDTH = 0.6;

export function LimitSign({limitKind, limit}: {limitKind: LimitKind; limit: number}) {
  const {formatNumber} = useFormatters();
  const {unit, symbolPath, textWidth, centerY} = LAYOUTS[limitKind];
  const text = formatNumber(limit, 2) + unit;
  return (
    <>
      <ProhibitionDisc />
      <Path d={symbolPath} fill={SIGN_COLORS.black} />
      <SignText
        text={text}
        centerY={centerY}
        fontSize={Math.min(MAX_FONT_SIZE, textWidth / (text.length * AVERAGE_CHARACTER_WIDTH))}
      />
    </>
  );
}
