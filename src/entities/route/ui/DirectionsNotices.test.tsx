import {render, screen} from '@testing-library/react-native';
import {AppProviders} from '@/app/AppProviders';
import {loadAppStores} from '@/app/loadAppStores';
import {buildRoad, buildTimedBan} from '@test/factories/drive';
import {createFakeServices} from '@test/fakes/services';
import {DirectionsNotices} from './DirectionsNotices';

const PLANNED_BAN = {
  country: 'DE',
  reason: 'weekend',
  startsAt: '2027-01-16T23:00:00.000Z',
  endsAt: '2027-01-17T21:00:00.000Z',
  timeZone: 'Europe/Berlin',
};

async function renderWithoutConflicts(directionsFields) {
  const services = createFakeServices();
  const directions = {...buildRoad([[[90, 1000]]]), drivingBans: [PLANNED_BAN], ...directionsFields};
  render(
    <AppProviders services={services} stores={await loadAppStores(services)}>
      <DirectionsNotices directions={directions} stopNames={[]} banConflicts={[]} />
    </AppProviders>,
  );
}

it('omits a planned ban that the projected times avoid', async () => {
  await renderWithoutConflicts({timedBans: [buildTimedBan({offsetM: 0, startsAt: PLANNED_BAN.startsAt})]});

  expect(screen.queryByText(/Germany/)).toBeNull();
});

it('shows the planned ban of a plan that was stored without timedBans', async () => {
  await renderWithoutConflicts({});

  expect(screen.getByText(/Germany/)).toBeOnTheScreen();
});
