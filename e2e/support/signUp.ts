/** Creates an account with the code from the dev inbox, and stops on the screen that asks for a team. */
export async function signUp({app, page}, {email = 'ola@example.com', name = 'Ola Nowak'} = {}) {
  await app.open();
  await app.pressButton('Create account');
  await app.fillField('E-mail', email);
  await app.pressButton('Send code');
  await app.getText('Check your inbox').waitFor();

  const [mail] = await (await page.request.get('/api/dev/mails')).json();
  await app.fillField('Code', /^\d{4} \d{4}$/m.exec(mail.text)[0]);
  await app.fillField('Your name', name);
  await app.fillField('Password', 'correct horse battery');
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
