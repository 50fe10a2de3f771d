import {createFormatters} from '@/shared/i18n/formatters';
import {createI18n} from '@/shared/i18n/i18n';
import {buildManeuver} from '@test/factories/drive';
import {getAnnouncementText} from './announcementText';

function buildPrompt(type, overrides, distanceM, followingManeuver = null) {
  return {type: 'maneuver', maneuver: buildManeuver(type, 0, overrides), distanceM, followingManeuver};
}

it.each([
  ['In 300 metres: Turn left onto Hafenstraße', buildPrompt('left', {roadName: 'Hafenstraße'}, 289)],
  [
    'In 2 kilometres: Take exit 12 on the right, towards Tegel',
    buildPrompt(
      'exit_right',
      {exitNumber: '12', signDestinations: ['Tegel', 'Spandau'], roadRefs: ['A 111']},
      1985,
    ),
  ],
  [
    'In 1 kilometre: At the roundabout, take the second exit',
    buildPrompt('roundabout', {roundaboutExit: 2}, 990),
  ],
  ['At the roundabout, take exit number 7', buildPrompt('roundabout', {roundaboutExit: 7}, null)],
  [
    'Turn right. Then: Keep left',
    buildPrompt('right', {roadName: 'Ring'}, null, buildManeuver('keep_left', 0)),
  ],
  [
    'In 800 metres: Height limit 4.2 metres',
    {type: 'hazard', hazard: {type: 'clearance', limitKind: 'height', limit: 4.2}, distanceM: 790},
  ],
  ['In 2 kilometres: Driving ban for your vehicle', {type: 'ban', distanceM: 1990}],
  ['Driving ban for your vehicle', {type: 'ban', distanceM: 0}],
  ['Your break is due in 15 minutes.', {type: 'break', kind: 'break', remainingMin: 15}],
  ['Faster route found. You save 1 minute.', {type: 'time_saved', timeSavedMin: 1}],
])('words "%s"', async (expectedText, announcement) => {
  const {t} = await createI18n('en');

  expect(getAnnouncementText(t, createFormatters('en', t), announcement)).toBe(expectedText);
});
