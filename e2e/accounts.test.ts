import {expect, test} from './support/fixtures';
import {signUpWithTeam} from './support/signUp';

test('acceptance check 1, empty app: Orders of a new team offers Add and Scan', async ({app, page}) => {
  await signUpWithTeam({app, page});

  await app.openTab('Orders');

  await expect(app.getText('No orders yet')).toBeVisible();
  await expect(page.getByRole('button', {name: /^Add/})).toBeVisible();
  await expect(page.getByRole('button', {name: /^Scan/})).toBeVisible();
});

test("a driver signs up through the link in the panel's inbox, and joins a team by its code", async ({
  app: _app,
  page,
}) => {
  await page.setViewportSize({width: 1000, height: 900});
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  const getControl = (role, name) => phone.getByRole(role, {name, exact: true});

  await getControl('button', 'Create account').click();
  await getControl('textbox', 'E-mail').fill('jan@example.com');
  await getControl('button', 'Send code').click();
  await page.getByRole('button', {name: 'Open link'}).click();
  await getControl('textbox', 'Your name').fill('Jan Kowalski');
  await getControl('textbox', 'Password').fill('correct horse battery');
  await getControl('button', 'Create account').click();
  await getControl('radio', 'Join a team').click();
  await getControl('textbox', 'Invite code').fill('berg er27');
  await getControl('button', 'Join team').click();
  await getControl('tab', 'More').click();

  await expect(phone.getByText(/^Driver\s*Jan Kowalski/)).toBeVisible();
  await expect(getControl('button', 'Team Berger Transporte')).toBeVisible();
});
