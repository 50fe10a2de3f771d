import {render, renderHook, screen} from '@testing-library/react-native';
import {AppProviders} from '@/app/AppProviders';
import {loadAppStores} from '@/app/loadAppStores';
import {buildVehicle} from '@test/factories/vehicle';
import {createFakeServices} from '@test/fakes/services';
import {useTollTotalText} from '../model/useTollTotalText';
import {DrivingBanBanner} from './DrivingBanBanner';
import {TollBreakdown} from './TollBreakdown';

const DISTANCE_TOLL = {
  country: 'DE',
  scheme: 'LKW-Maut',
  kind: 'distance',
  distanceKm: 31.2,
  ratePerKm: 0.348,
  dayCount: null,
  amount: 10.86,
  isEstimate: false,
  validFrom: '2024-07-01',
};
const VIGNETTE = {
  ...DISTANCE_TOLL,
  country: 'AT',
  kind: 'vignette',
  ratePerKm: null,
  dayCount: 10,
  amount: 12.8,
  isEstimate: true,
  validFrom: '2025-12-01',
};
const UNKNOWN_TOLL = {
  ...DISTANCE_TOLL,
  country: 'NO',
  scheme: '',
  ratePerKm: null,
  amount: null,
  validFrom: null,
};

let wrapper;

beforeAll(async () => {
  const services = createFakeServices();
  const stores = await loadAppStores(services);
  wrapper = props => <AppProviders services={services} stores={stores} {...props} />;
});

function renderBreakdown(tolls, presetId = 'semiTrailer') {
  render(<TollBreakdown tolls={tolls} vehicle={buildVehicle({}, presetId)} />, {wrapper});
}

describe('TollBreakdown', () => {
  it('shows the country, kilometres × rate and the amount', () => {
    renderBreakdown([DISTANCE_TOLL]);

    expect(screen.getByLabelText('Germany')).toBeOnTheScreen();
    expect(screen.getByText('31.2 km × €0.348')).toBeOnTheScreen();
    expect(screen.getByText('€10.86')).toBeOnTheScreen();
  });

  it('states the basis of a truck’s tariff', () => {
    renderBreakdown([DISTANCE_TOLL]);

    expect(screen.getByText('40 t · 5 axles · Euro VI · CO₂ class 1')).toBeOnTheScreen();
    expect(screen.getByText('Net of VAT · Tariff of 1 July 2024')).toBeOnTheScreen();
  });

  it('dates each row when the tariffs differ', () => {
    renderBreakdown([DISTANCE_TOLL, VIGNETTE]);

    expect(screen.getAllByText(/^Tariff of/)).toHaveLength(2);
  });

  it('shows a car’s vignette as an estimated price paid', () => {
    renderBreakdown([VIGNETTE], 'car');

    expect(screen.getByText('Valid for 10 days')).toBeOnTheScreen();
    expect(screen.getByText('Estimate')).toBeOnTheScreen();
    expect(screen.getByText(/^Price paid/)).toBeOnTheScreen();
  });

  it('shows no amount for an unknown toll', () => {
    renderBreakdown([UNKNOWN_TOLL]);

    expect(screen.getByText('Unknown')).toBeOnTheScreen();
    expect(screen.queryByText(/€/)).toBeNull();
  });
});

it.each([
  ['No tolls', []],
  ['€10.86', [DISTANCE_TOLL]],
  ['About €23.66', [DISTANCE_TOLL, VIGNETTE]],
  ['€10.86 + unknown', [DISTANCE_TOLL, UNKNOWN_TOLL]],
  ['Unknown', [UNKNOWN_TOLL]],
])('words the total as "%s"', (expectedText, tolls) => {
  const {result} = renderHook(useTollTotalText, {wrapper});

  expect(result.current(tolls)).toBe(expectedText);
});

it('names the country and the local hours of a driving ban', () => {
  const ban = {
    country: 'AT',
    reason: 'weekend',
    startsAt: '2027-01-16T14:00:00.000Z',
    endsAt: '2027-01-17T21:00:00.000Z',
    timeZone: 'Europe/Vienna',
  };

  render(<DrivingBanBanner ban={ban} />, {wrapper});

  expect(screen.getByText('Austria: weekend truck ban')).toBeOnTheScreen();
  expect(screen.getByText(/^From Sat,? 15:00 to Sun,? 22:00/)).toBeOnTheScreen();
});
