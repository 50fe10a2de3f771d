// Each symbol occupies the upper half of a diamond in a 48 × 48 box, and is drawn in `currentColor`.
import {Circle, G, Path, Rect} from 'react-native-svg';

export function ExplosionSymbol() {
  return (
    <Path d="M24 7.5l1.6 6.2 4.4-3.4-2 5.2 6-.6-5 3.3 4.6 3-5.8-.5.6 3.6-4.4-2.3-4.4 2.3.6-3.6-5.8.5 4.6-3-5-3.3 6 .6-2-5.2 4.4 3.4Z" />
  );
}

export function GasCylinderSymbol() {
  return (
    <G transform="rotate(-20 24 17)">
      <Rect x={15} y={14.5} width={15} height={5.5} rx={2.5} />
      <Rect x={29} y={16.2} width={4} height={2.1} />
    </G>
  );
}

export function FlameSymbol() {
  return (
    <Path d="M24 7.5c.8 3.2 5.2 5.2 5.2 9.7a5.2 4.6 0 0 1-10.4 0c0-2 1-3.2 1.8-4.7.4 1.3 1 2 1.8 2.4-.2-2.8.3-5.3 1.6-7.4ZM18.5 22.3h11v1.3h-11Z" />
  );
}

export function OxidizerSymbol() {
  return (
    <>
      <Path d="M24 7l2 4.5 2-2 1.2 7.5-5.2-2.5-5.2 2.5L20 9.5l2 2ZM18.5 22.3h11v1.3h-11Z" />
      <Circle cx={24} cy={18} r={3.7} fill="none" stroke="currentColor" strokeWidth={1.5} />
    </>
  );
}

export function SkullSymbol() {
  return (
    <>
      <Path
        fillRule="evenodd"
        d="M21.5 16.6a4.7 4.4 0 1 1 5 0v1.8h-5ZM20.8 13a1.3 1.3 0 1 0 0-.1ZM24.6 13a1.3 1.3 0 1 0 0-.1Z"
      />
      <Path d="M17.5 18.5l13 5m0-5l-13 5" stroke="currentColor" strokeWidth={1.5} strokeLinecap="round" />
    </>
  );
}

const TREFOIL_ANGLES_DEG = [0, 120, 240];

function Trefoil({lobePath}: {lobePath: string}) {
  return TREFOIL_ANGLES_DEG.map(angleDeg => (
    <Path key={angleDeg} d={lobePath} transform={`translate(24 17) rotate(${angleDeg})`} />
  ));
}

export function BiohazardSymbol() {
  return (
    <>
      <Trefoil lobePath="M-1.5-7.6a4.2 4.2 0 1 0 3 0 3.1 3.1 0 1 1-3 0Z" />
      <Circle cx={24} cy={17} r={3.8} fill="none" stroke="currentColor" strokeWidth={0.9} />
    </>
  );
}

export function RadiationSymbol() {
  return (
    <>
      <Trefoil lobePath="M1 1.8l2.4 4a6.7 6.7 0 0 1-6.8 0l2.4-4a2 2 0 0 0 2 0Z" />
      <Circle cx={24} cy={17} r={1.3} />
    </>
  );
}

export function CorrosionSymbol() {
  return (
    <>
      <Path d="M22.5 11.5l-4.5 2m7.5-2l4.5 2" stroke="currentColor" strokeWidth={2.2} strokeLinecap="round" />
      <Path d="M18 15.5l1 2.3a1.1 1.1 0 1 1-2 0ZM30 15.5l1 2.3a1.1 1.1 0 1 1-2 0Z" />
      <Path d="M13 20h3.3l1.7 1.4 1.7-1.4H23v2.8H13ZM25 20h3.3l1.7 1.4 1.7-1.4H35v2.8H25Z" />
    </>
  );
}
