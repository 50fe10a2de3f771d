// Every sign is drawn in a 48 × 48 box. Its colours are those of the Vienna Convention in both themes.
import {Circle, Path, Rect, Text} from 'react-native-svg';
import {FONTS} from '@/shared/theme/tokens';

export const SIGN_SIZE = 48;
export const SIGN_COLORS = {
  red: '#D61F26',
  blue: '#1557C8',
  white: '#FFFFFF',
  black: '#111111',
  orange: '#FF9526',
  gold: '#FFCC00',
};

export function ProhibitionDisc() {
  return (
    <Circle cx={24} cy={24} r={21.5} fill={SIGN_COLORS.white} stroke={SIGN_COLORS.red} strokeWidth={5} />
  );
}

export function WarningTriangle() {
  return (
    <Path
      d="M24 5L45.5 43H2.5Z"
      fill={SIGN_COLORS.white}
      stroke={SIGN_COLORS.red}
      strokeWidth={4.5}
      strokeLinejoin="round"
    />
  );
}

export function InformationSquare() {
  return <Rect x={2} y={2} width={44} height={44} rx={8} fill={SIGN_COLORS.blue} />;
}

interface SignTextProps {
  text: string;
  fontSize: number;
  centerY?: number;
  color?: string;
}

// Half of Roboto's capital height, relative to the font size.
const HALF_CAPITAL_HEIGHT = 0.355;

export function SignText({text, fontSize, centerY = 24, color = SIGN_COLORS.black}: SignTextProps) {
  return (
    <Text
      x={24}
      y={centerY + fontSize * HALF_CAPITAL_HEIGHT}
      textAnchor="middle"
      fontFamily={FONTS.black}
      // On iOS, the default weight of SVG text overrides that of the named font.
      fontWeight="900"
      fontSize={fontSize}
      fill={color}>
      {text}
    </Text>
  );
}
