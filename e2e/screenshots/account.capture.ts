import {getTestLogin} from '../support/logins';
import {NEW_USER, readEmailCode} from '../support/signUp';
import {test} from './fixtures';
import {createErrorResponse} from './interception';
import {openWithoutRoutes, visitRequestStates, visitSubmissionStates, visitWithText} from './steps';

const {email, password} = getTestLogin('owner');

test('sign-in and password reset', async ({app, page, tour}) => {
  await page.route('**/api/sync', route => route.fulfill(createErrorResponse('unauthorized', 401)));
  await app.open('owner');
  await visitWithText(tour, 'errors.unauthorized', 'SignIn', 'session-expired');
  await tour.pressRow('settings.language');
  await page.getByRole('radio').first().waitFor();
  await tour.visitScreen('SignIn', 'language-sheet');
  await tour.closeOverlay();
  await tour.fillField('auth.email', email);
  await tour.fillField('auth.password', password);
  await visitSubmissionStates(tour, 'SignIn', '/auth/sign-in', 'auth.signIn');

  await tour.pressButton('auth.forgotPassword');
  await visitSubmissionStates(tour, 'EmailEntry', '/auth/email-code', 'auth.emailStep.action');
  await tour.pressButton('auth.emailStep.action');
  await tour.waitForText('auth.codeStep.title');
  const code = await readEmailCode(page);
  await visitRequestStates(tour, 'CodeEntry', {
    path: '/auth/email-code/verify',
    sendRequest: () => tour.fillField('auth.codeStep.code', code),
    repeatRequest: () => tour.pressButton('auth.codeStep.action'),
  });
  await tour.pressButton('auth.codeStep.action');
  await tour.fillField('account.newPassword', NEW_USER.password);
  await visitSubmissionStates(tour, 'NewPassword', '/auth/password-reset', 'auth.passwordStep.action');
});

test('sign-up', async ({app, page, tour}) => {
  await app.open();
  await tour.pressButton('auth.titles.signUp');
  await tour.fillField('auth.email', NEW_USER.email);
  await tour.pressButton('auth.emailStep.action');
  await tour.waitForText('auth.codeStep.title');
  await tour.fillField('auth.codeStep.code', await readEmailCode(page));
  await tour.fillField('account.name', NEW_USER.name);
  await tour.fillField('auth.password', NEW_USER.password);
  await visitSubmissionStates(tour, 'NewAccount', '/auth/sign-up', 'auth.titles.signUp');

  await tour.pressButton('auth.titles.signUp');
  await tour.selectOption('teamSetup.join.option');
  await tour.visitScreen('TeamSetup', 'join');
  await tour.fillField('team.invite.code', 'BERGER27');
  await visitSubmissionStates(tour, 'TeamSetup', '/team/join', 'teamSetup.join.action');

  await tour.pressButton('account.delete.action');
  await tour.fillField('account.currentPassword', NEW_USER.password);
  await visitSubmissionStates(tour, 'DeleteAccount', '/account/delete', 'account.delete.action');
});

test('settings', async ({app, tour}) => {
  await openWithoutRoutes(tour);
  await tour.openTab('More');
  await tour.pressRow('settings.title');
  await visitWithText(tour, 'about.version', 'Settings', 'scrolled');
  await tour.pressRow('settings.defaultVehicle');
  await visitWithText(tour, 'vehicle.add', 'Settings', 'vehicle-sheet');
  await tour.closeOverlay();

  await tour.pressRow('settings.fuelPrices.title');
  await visitSubmissionStates(tour, 'FuelPrices', '/team/fuel-prices', 'common.save');
  await tour.goBack();
  await app.pressButton(new RegExp(email));
  await visitSubmissionStates(tour, 'UserName', '/account/name', 'common.save');
  await tour.goBack();
  await tour.pressRow('account.changePassword');
  await tour.fillField('account.currentPassword', password);
  await tour.fillField('account.newPassword', NEW_USER.password);
  await visitSubmissionStates(tour, 'ChangePassword', '/account/password', 'common.save');
});

test('team and vehicles', async ({app, tour}) => {
  await openWithoutRoutes(tour);
  await tour.openTab('More');
  await tour.visitScreen('More');
  await tour.pressRow('vehicles.title');
  await tour.pressButton('common.edit');
  await visitWithText(tour, 'vehicles.delete.action', 'VehicleEditor', 'scrolled');
  await visitSubmissionStates(tour, 'VehicleEditor', '/vehicles/.+', 'common.save');
  await tour.goBack();
  await tour.goBack();

  await tour.pressRow('team.title');
  await app.pressButton(/Marek/);
  await visitWithText(tour, 'team.remove.action', 'Team', 'member-sheet');
  await tour.closeOverlay();
  await tour.pressRow('team.name');
  await visitSubmissionStates(tour, 'TeamName', '/team/name', 'common.save');
  await tour.goBack();
  await tour.pressRow('team.delete.action');
  await tour.fillField('team.name', 'Berger Transporte');
  await visitSubmissionStates(tour, 'DeleteTeam', '/team/delete', 'team.delete.action');
});
