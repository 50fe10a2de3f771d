import Svg, {Path} from 'react-native-svg';
import {SIGNATURE_HEIGHT, SIGNATURE_STROKE_WIDTH, SIGNATURE_WIDTH} from '@domain/signature';
import {useTheme} from '@/shared/theme/theme';

export const SIGNATURE_ASPECT_RATIO = SIGNATURE_WIDTH / SIGNATURE_HEIGHT;

/** Fills a parent with `SIGNATURE_ASPECT_RATIO`. */
export function Signature({
  path,
  strokeWidth = SIGNATURE_STROKE_WIDTH,
}: {
  path: string;
  strokeWidth?: number;
}) {
  const {colors} = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
      <Path
        d={path}
        fill="none"
        stroke={colors.textPrimary}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
