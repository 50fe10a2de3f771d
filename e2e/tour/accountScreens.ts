import {NEW_USER, readEmailCode} from '../support/signUp';

/** Opens a screen from the row with the title `key`, and returns. */
export async function visitFromRow(tour, key, screenName, stateName?) {
  await tour.pressRow(key);
  await tour.visitScreen(screenName, stateName);
  await tour.goBack();
}

export async function visitRootScreens(tour, stateName) {
  for (const screenName of ['Today', 'Orders', 'Routes', 'Assistant', 'More']) {
    await tour.openTab(screenName);
    await tour.visitScreen(screenName, stateName);
  }
  await visitFromRow(tour, 'vehicles.title', 'Vehicles', stateName);
}

async function visitTeamScreens(tour) {
  await tour.pressRow('team.title');
  await tour.visitScreen('Team');
  await visitFromRow(tour, 'team.name', 'TeamName');
  await visitFromRow(tour, 'team.delete.action', 'DeleteTeam');
  await tour.goBack();
}

async function visitSettingsScreens(tour) {
  await tour.pressRow('settings.title');
  await tour.visitScreen('Settings');
  await visitFromRow(tour, 'settings.fuelPrices.title', 'FuelPrices');
  await tour.app.pressButton(new RegExp(NEW_USER.name));
  await tour.visitScreen('UserName');
  await tour.goBack();
  await visitFromRow(tour, 'account.changePassword', 'ChangePassword');
  await visitFromRow(tour, 'account.delete.action', 'DeleteAccount', 'owner');
  await visitFromRow(tour, 'about.title', 'About');
  await tour.goBack();
}

async function confirmEmail(tour, email, stateName) {
  await tour.visitScreen('EmailEntry', stateName);
  await tour.fillField('auth.email', email);
  await tour.pressButton('auth.emailStep.action');
  await tour.visitScreen('CodeEntry', stateName);
  await tour.fillField('auth.codeStep.code', await readEmailCode(tour.page));
}

async function visitSignInScreens(tour) {
  await tour.visitScreen('SignIn');
  await tour.pressButton('auth.signIn');
  await tour.visitScreen('SignIn', 'invalid');

  await tour.pressButton('auth.forgotPassword');
  await confirmEmail(tour, NEW_USER.email, 'password-reset');
  await tour.visitScreen('NewPassword');
  await tour.goBack();

  await tour.pressButton('auth.titles.signUp');
  await confirmEmail(tour, 'jan@example.com', 'sign-up');
  await tour.visitScreen('NewAccount');
  await tour.fillField('account.name', 'Jan Kowalski');
  await tour.fillField('auth.password', NEW_USER.password);
  await tour.pressButton('auth.titles.signUp');
  await tour.visitScreen('TeamSetup');
  await visitFromRow(tour, 'account.delete.action', 'DeleteAccount');
}

/** Ends signed in as a second user, who has no team. */
export async function visitAccountScreens(tour) {
  await tour.openTab('More');
  await visitTeamScreens(tour);
  await visitSettingsScreens(tour);
  await tour.pressButton('user.signOut.action');
  await tour.waitForText('user.signOut.message');
  await tour.visitScreen('More', 'confirmation');
  await tour.pressButton('user.signOut.action');
  await visitSignInScreens(tour);
}
