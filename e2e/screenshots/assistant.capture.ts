import {test} from './fixtures';
import {openWithoutRoutes, visitRequestStates, visitWithText} from './steps';

test('assistant', async ({app, page, tour}) => {
  await openWithoutRoutes(tour);
  await tour.openTab('Assistant');
  await app.setSimulatorState({deniedPermissions: ['microphone']});
  await tour.pressButton('assistant.startVoice');
  await visitWithText(tour, 'assistant.microphoneDenied', 'Assistant', 'permission-denied');
  await tour.pressButton('common.openSettings');

  await tour.selectOption('assistant.categories.drivingTime');
  const title = page.getByRole('heading', {name: tour.getLabel('assistant.categories.drivingTime')});
  await title.waitFor();
  await tour.visitScreen('Assistant', 'topic-sheet');
  await visitRequestStates(tour, 'Assistant', {
    path: '/chat',
    prefix: 'answer-',
    sendRequest: () => title.locator('..').getByRole('button').first().click(),
  });
});
