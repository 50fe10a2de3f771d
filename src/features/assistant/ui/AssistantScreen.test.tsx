import {act, screen} from '@testing-library/react-native';
import {buildSession} from '@test/factories/session';
import {createErrorResponse} from '@test/fakes/network';
import {createFakeServices} from '@test/fakes/services';
import {fillField, pressButton, renderApp, selectOption} from '@test/renderApp';

const NOTE = 'Always verify legal driving-time limits yourself.';
const ANSWER = `# Breaks\nTake 45 minutes.\n[§] Art. 7\n[?] Can I split it?\n[!] ${NOTE}\n`;
const TOPICS = [
  {id: 'nextStop', category: 'route', title: 'Next stop', question: 'What is my next stop?'},
  {id: 'adBlue', category: 'fuel', title: 'AdBlue', question: 'What if I run out of AdBlue?'},
];
const HISTORY = {
  messages: [
    {exchangeId: 'first', role: 'user', text: 'How long is a break?'},
    {exchangeId: 'first', role: 'assistant', text: ANSWER},
  ],
};

function renderAssistant({responses, ...options} = {}) {
  return renderApp({
    screens: ['Assistant'],
    responses: {
      'GET /chat/topics': {topics: TOPICS},
      'GET /chat/messages': {messages: []},
      'POST /chat': ANSWER,
      ...responses,
    },
    ...options,
  });
}

async function sendQuestion(text) {
  await fillField('Your question', text);
  await pressButton('Send');
}

const listSentBodies = network => network.getRequests('POST /chat').map(request => request.body);

/** Delivers one chunk, and then waits until the request is aborted. */
function streamPartialAnswer({config}) {
  config.onDownloadProgress({event: {target: {status: 200, responseText: 'Take 45'}}});
  return new Promise(resolve => config.signal.addEventListener('abort', resolve));
}

describe('conversation', () => {
  it('shows an answer with its source and the legal note', async () => {
    await renderAssistant();

    await sendQuestion('How long is a break?');

    expect(await screen.findByText('Take 45 minutes.')).toBeOnTheScreen();
    expect(screen.getByText('Art. 7')).toBeOnTheScreen();
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  it('asks the question of a chosen topic', async () => {
    const {network} = await renderAssistant();

    await selectOption('Fuel and AdBlue');
    await pressButton(/^AdBlue/);

    expect(listSentBodies(network)).toMatchObject([{text: 'What if I run out of AdBlue?', locale: 'en'}]);
  });

  it('asks a question that the latest answer suggests', async () => {
    const {network} = await renderAssistant({responses: {'GET /chat/messages': HISTORY}});

    await pressButton('Can I split it?');

    expect(listSentBodies(network)).toMatchObject([{text: 'Can I split it?'}]);
  });

  it('keeps a stopped answer, marked as incomplete and with the legal note', async () => {
    await renderAssistant({responses: {'POST /chat': streamPartialAnswer}});
    await sendQuestion('How long is a break?');

    await pressButton('Stop answer');

    expect(await screen.findByText('This answer is incomplete.')).toBeOnTheScreen();
    expect(screen.getByText('Take 45')).toBeOnTheScreen();
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  it('retries a refused question with the same exchangeId', async () => {
    const {network} = await renderAssistant({
      responses: {'POST /chat': createErrorResponse(429, 'rate_limited')},
    });
    await sendQuestion('How long is a break?');
    await screen.findByText(/^Too many attempts/);

    await pressButton('Try again');

    const [firstBody, secondBody] = listSentBodies(network);
    expect(secondBody).toEqual(firstBody);
  });

  it('is cleared after a confirmation', async () => {
    await renderAssistant({responses: {'GET /chat/messages': HISTORY, 'DELETE /chat/messages': ''}});

    await pressButton('Clear conversation');
    await pressButton('Delete');

    expect(await screen.findByText('How can I help?')).toBeOnTheScreen();
  });

  it('stays readable when the topics fail to load', async () => {
    const topicsResponse = createErrorResponse(500, 'internal_error');

    await renderAssistant({responses: {'GET /chat/messages': HISTORY, 'GET /chat/topics': topicsResponse}});

    expect(await screen.findByText('Take 45 minutes.')).toBeOnTheScreen();
  });

  it('is read-only after the trial', async () => {
    const session = buildSession({team: {subscriptionState: 'expired'}});

    await renderAssistant({session, responses: {'GET /chat/messages': HISTORY}});

    expect(await screen.findByText('Take 45 minutes.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your question')).toBeNull();
  });
});

describe('without a connection', () => {
  it('offers a retry when nothing has been loaded yet', async () => {
    const services = createFakeServices();
    services.network.setOnline(false);

    await renderAssistant({services});

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
  });

  it('keeps a question for a retry', async () => {
    const {network} = await renderAssistant();
    await screen.findByText('How can I help?');
    await act(async () => network.setOnline(false));
    await sendQuestion('How long is a break?');
    await screen.findByText('Needs connection');

    await act(async () => network.setOnline(true));
    await pressButton('Try again');

    expect(await screen.findByText('Take 45 minutes.')).toBeOnTheScreen();
  });
});

describe('voice input', () => {
  it('appends the transcript to the typed text', async () => {
    const {services} = await renderAssistant();
    await fillField('Your question', 'When');
    await pressButton('Ask by voice');

    await act(async () => services.speechRecognition.session.onTranscript('is my break'));

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('When is my break');
  });

  it('turns the microphone off when the screen closes', async () => {
    const {services} = await renderAssistant();
    await pressButton('Ask by voice');

    screen.unmount();

    expect(services.speechRecognition.session).toBeNull();
  });

  it('reports that nothing was recognised', async () => {
    const {services} = await renderAssistant();
    await pressButton('Ask by voice');

    await act(async () => services.speechRecognition.session.onEnd());

    expect(screen.getByText(/^Voice input did not work/)).toBeOnTheScreen();
  });

  it('falls back to text when the microphone is denied', async () => {
    const {services} = await renderAssistant();
    services.permissions.deniedNames.add('microphone');

    await pressButton('Ask by voice');
    await screen.findByText(/^The microphone is not allowed/);
    await sendQuestion('How long is a break?');

    expect(await screen.findByText('Take 45 minutes.')).toBeOnTheScreen();
  });
});
