import {buildManeuver} from '@test/factories/drive';
import {getManeuverShape} from './arrowPaths';

it.each(['roundabout', 'roundabout_exit'])('mirrors a %s in left-hand traffic', type => {
  const firstExitRight = buildManeuver(type, 0, {roundaboutExit: 1, turnAngleDeg: 90});
  const firstExitLeft = {...firstExitRight, turnAngleDeg: -90, isLeftHandTraffic: true};

  expect(getManeuverShape(firstExitLeft)).toEqual({...getManeuverShape(firstExitRight), isMirrored: true});
});

it('does not mirror a turn in left-hand traffic', () => {
  const turn = buildManeuver('right', 0);

  expect(getManeuverShape({...turn, isLeftHandTraffic: true})).toEqual(getManeuverShape(turn));
});
