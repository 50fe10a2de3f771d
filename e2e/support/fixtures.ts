import {test as base, expect} from '@playwright/test';
import {TEST_NOW} from '../../test/factories/time';

function createAppDriver(page) {
  const getByRole = (role, name) => page.getByRole(role, {name, exact: true});
  return {
    /** Opens the app, signed in with the test login of `role` if it is given. */
    open: role => page.goto(`/app.html?insets${role ? `&role=${role}` : ''}`),
    setSimulatorState: state => page.evaluate(changes => globalThis.simulatorStore.setState(changes), state),
    // The last match is in the topmost sheet.
    pressButton: name => getByRole('button', name).last().click(),
    selectOption: name => getByRole('radio', name).last().click(),
    openTab: name => getByRole('tab', name).click(),
    fillField: (name, text) => getByRole('textbox', name).fill(text),
    /** Waits until the topmost visible map has loaded its tiles and stopped moving. */
    waitForMap: () =>
      page
        .getByTestId('map-view')
        .filter({visible: true})
        .last()
        .contentFrame()
        .locator('#map[aria-busy=false]')
        .waitFor(),
    /** Ignores the screens below the current one, which stay mounted. */
    getText: text => page.getByText(text).filter({visible: true}).first(),
  };
}

export const test = base.extend({
  /** For captures of error states, because Chromium itself logs every refused request. */
  expectedConsolePattern: [null, {option: true}],

  /** Resets the database, and fails the test on a console message or a request to another host. */
  async app({page, request, baseURL, expectedConsolePattern}, use) {
    await request.post('/api/dev/reset', {data: {now: TEST_NOW}, failOnStatusCode: true});

    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on('console', message => {
      const isExpected = expectedConsolePattern?.test(message.text());
      if (['error', 'warning'].includes(message.type()) && !isExpected)
        problems.push(`${message.text()} at ${message.location().url}`);
    });
    page.on('request', pageRequest => {
      const url = pageRequest.url();
      if (url.startsWith('http') && !url.startsWith(baseURL)) problems.push(`Request to ${url}`);
    });

    await use(createAppDriver(page));

    expect(problems).toEqual([]);
  },
});

export {expect};
