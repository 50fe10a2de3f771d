import {Circle, Ellipse, Path, Rect} from 'react-native-svg';
import type {TrafficCause} from '@domain/directions';
import type {TunnelCategory} from '@domain/hazmat';
import {InformationSquare, ProhibitionDisc, SIGN_COLORS, SignText, WarningTriangle} from './SignParts';

const STROKE_PROPS = {fill: 'none', strokeWidth: 2, strokeLinecap: 'round', strokeLinejoin: 'round'} as const;
const EU_STAR_ANGLES_DEG = Array.from({length: 12}, (_star, index) => index * 30);

const TRAFFIC_SYMBOL_PATHS: Record<TrafficCause | 'closure', string> = {
  closure: 'M16 27h16v5H16ZM18 32h2.5v7H18ZM27.5 32H30v7h-2.5Z',
  jam: 'M19.5 21h9l1.5 4H18ZM17.5 27h13l2 5H34v5h-2v2h-3v-2H19v2h-3v-2h-2v-5h1.5ZM19 28.5l-1.2 3.5h12.4l-1.2-3.5Z',
  roadworks: 'M22.5 19h3l1.5 5h-6ZM20.3 26.5h7.4l1.2 4h-9.8ZM18.4 33h11.2l1 3.5H33V39H15v-2.5h2.4Z',
  accident: 'M24 19l2 7 5-3-2.5 6 6 2.5-6 1.5 2.5 6-6.5-4-5 4.5.5-6-6.5-1.5 6-3-2.5-6 5 3Z',
  obstruction: 'M22 19h4l-.7 13h-2.6ZM24 34a2.3 2.3 0 1 0 .01 0Z',
};

export function TrafficSign({cause}: {cause: TrafficCause | 'closure'}) {
  return (
    <>
      <WarningTriangle />
      <Path d={TRAFFIC_SYMBOL_PATHS[cause]} fill={SIGN_COLORS.black} fillRule="evenodd" />
    </>
  );
}

export function TunnelSign({category}: {category: TunnelCategory | null}) {
  return (
    <>
      <InformationSquare />
      <Path d="M8 39V19l7-10h18l7 10v20Z" fill={SIGN_COLORS.white} />
      <Path d="M13 39V26a11 11 0 0 1 22 0v13Z" fill={SIGN_COLORS.black} />
      {category && <SignText text={category} fontSize={16} centerY={29} color={SIGN_COLORS.white} />}
    </>
  );
}

export function BorderSign({country}: {country: string}) {
  return (
    <>
      <InformationSquare />
      {EU_STAR_ANGLES_DEG.map(angleDeg => (
        <Circle
          key={angleDeg}
          cx={24}
          cy={8}
          r={1.7}
          fill={SIGN_COLORS.gold}
          transform={`rotate(${angleDeg} 24 24)`}
        />
      ))}
      <SignText text={country} fontSize={15} color={SIGN_COLORS.white} />
    </>
  );
}

export function TollSign() {
  return (
    <>
      <ProhibitionDisc />
      <SignText text="€" fontSize={18} centerY={19} />
      <Rect x={12} y={29} width={24} height={4} fill={SIGN_COLORS.black} />
    </>
  );
}

export function WaterZoneSign() {
  return (
    <>
      <InformationSquare />
      <Rect x={8} y={8} width={32} height={32} rx={3} fill={SIGN_COLORS.white} />
      <Ellipse cx={24} cy={17} rx={9} ry={5} fill={SIGN_COLORS.orange} />
      <Path d="M16 22h16v5h-3v-3H19v3h-3Z" fill={SIGN_COLORS.black} />
      <Path
        d="M12 31q3-2 6 0t6 0 6 0 6 0M12 36q3-2 6 0t6 0 6 0 6 0"
        stroke={SIGN_COLORS.blue}
        {...STROKE_PROPS}
      />
    </>
  );
}

export function FerrySign() {
  return (
    <>
      <InformationSquare />
      <Path d="M9 25h30l-5 8H14ZM15 17h18v6H15ZM21 11h6v5h-6Z" fill={SIGN_COLORS.white} />
      <Path d="M9 37q3-2 6 0t6 0 6 0 6 0 6 0" stroke={SIGN_COLORS.white} {...STROKE_PROPS} />
    </>
  );
}

export function UTurnSign() {
  return (
    <>
      <InformationSquare />
      <Path
        d="M33 37V20a8 8 0 0 0-16 0v13m-6-6 6 7 6-7"
        stroke={SIGN_COLORS.white}
        {...STROKE_PROPS}
        strokeWidth={4}
      />
    </>
  );
}

export function TimeBanSign() {
  return (
    <>
      <ProhibitionDisc />
      <Path
        d="M24 12.5a11.5 11.5 0 1 0 0 23a11.5 11.5 0 1 0 0-23M24 17.5V24l4.5 3"
        {...STROKE_PROPS}
        stroke={SIGN_COLORS.black}
      />
    </>
  );
}
