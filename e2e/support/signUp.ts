export const NEW_USER = {email: 'ola@example.com', name: 'Ola Nowak', password: 'correct horse battery'};

/** Returns the code in the newest mail of the dev inbox. */
export async function readEmailCode(page) {
  const [mail] = await (await page.request.get('/api/dev/mails')).json();
  return /^\d{4} \d{4}$/m.exec(mail.text)[0];
}

/** Creates an account with the code from the dev inbox, and stops on the screen that asks for a team. */
async function signUp({app, page}) {
  const {email, name, password} = NEW_USER;
  await app.open();
  await app.pressButton('Create account');
  await app.fillField('E-mail', email);
  await app.pressButton('Send code');
  await app.getText('Check your inbox').waitFor();

  await app.fillField('Code', await readEmailCode(page));
  await app.fillField('Your name', name);
  await app.fillField('Password', password);
  await app.pressButton('Create account');
  await app.getText(`Welcome, ${name}`).waitFor();
}

/** Creates an account and a team, and stops on Today. */
export async function signUpWithTeam({app, page}) {
  await signUp({app, page});
  await app.fillField('Team name', 'Nowak Trans');
  await app.pressButton('Create team');
  await app.getText('No route assigned').waitFor();
}
