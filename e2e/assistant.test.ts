import {once} from 'node:events';
import http from 'node:http';
import {expect, test} from './support/fixtures';

test.beforeEach(async ({app}) => {
  await app.open('driver');
  await app.openTab('Assistant');
});

test('a driver gets answers with the legal note, and they stay in the history', async ({app}) => {
  await app.fillField('Your question', 'I have driven 3 h 40, when is my break?');
  await app.pressButton('Send');
  await expect(app.getText('Break due in 50 min')).toBeVisible();
  await expect(app.getText('Always verify legal driving-time limits yourself.')).toBeVisible();

  await app.fillField('Your question', 'Wo ist mein nächster Stopp?');
  await app.pressButton('Send');
  await expect(app.getText('Voraussichtliche Ankunft')).toBeInViewport();

  await app.open('driver');
  await app.openTab('Assistant');

  await expect(app.getText('Voraussichtliche Ankunft')).toBeInViewport();
});

test('an answer appears while it streams, and can be stopped and retried', async ({app, page}) => {
  // The knowledge base answers at once, so the first request goes to a server that never finishes.
  const slowServer = http.createServer((_request, response) => {
    response.writeHead(200, {'Content-Type': 'text/plain', 'X-Content-Type-Options': 'nosniff'});
    response.write('Your next stop is');
  });
  await once(slowServer.listen(0, '127.0.0.1').unref(), 'listening');
  const url = `http://127.0.0.1:${slowServer.address().port}`;
  await page.route('**/api/chat', route => route.continue({url}), {times: 1});

  await app.pressButton('What is my next stop?');
  await expect(app.getText('Your next stop is')).toBeVisible();
  await app.pressButton('Stop answer');
  await expect(app.getText('This answer is incomplete.')).toBeVisible();
  await once(slowServer.close(), 'close');
  await app.pressButton('Try again');

  await expect(app.getText('Expected arrival')).toBeVisible();
  await expect(page.getByText('What is my next stop?')).toHaveCount(1);
});
