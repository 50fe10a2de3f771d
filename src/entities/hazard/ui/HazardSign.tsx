import {View} from 'react-native';
import Svg from 'react-native-svg';
import type {Hazard} from '@domain/directions';
import {LimitSign} from './LimitSign';
import {ProhibitionDisc, SIGN_SIZE} from './SignParts';
import {
  BorderSign,
  FerrySign,
  TimeBanSign,
  TollSign,
  TrafficSign,
  TunnelSign,
  UTurnSign,
  WaterZoneSign,
} from './SymbolSigns';

function SignContent({hazard}: {hazard: Hazard}) {
  switch (hazard.type) {
    case 'clearance':
      return <LimitSign limitKind={hazard.limitKind} limit={hazard.limit} />;
    case 'tunnel':
      return <TunnelSign category={hazard.category} />;
    case 'traffic':
      return <TrafficSign cause={hazard.cause} />;
    case 'border':
      return <BorderSign country={hazard.country} />;
    case 'toll_start':
      return <TollSign />;
    case 'water_zone':
      return <WaterZoneSign />;
    case 'ferry':
      return <FerrySign />;
    case 'u_turn':
      return <UTurnSign />;
    case 'time_ban':
      return <TimeBanSign />;
    case 'access_only':
      return <ProhibitionDisc />;
  }
}

/** A hazard as a European road sign. Decorative: label it with `useHazardText`. */
export function HazardSign({hazard, size = SIGN_SIZE}: {hazard: Hazard; size?: number}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${SIGN_SIZE} ${SIGN_SIZE}`}>
        <SignContent hazard={hazard} />
      </Svg>
    </View>
  );
}
