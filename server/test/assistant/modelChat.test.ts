import {afterEach, expect, it, vi} from 'vitest';
import {isAnswerComplete, parseAnswerLines} from '@domain/chat';
import {KEEP_ALIVE_INTERVAL_MS} from '../../src/modules/assistant/textStream';
import {setUpTestServer} from '../support/testServer';
import {createDelta, startModelServer, STOP_EVENTS} from './modelServer';

const modelServer = await startModelServer();
const server = setUpTestServer({
  settings: {LLM_BASE_URL: modelServer.baseUrl, LLM_EXTRA_BODY: '{"seed": 7}'},
});
const QUESTION = 'When do I have to take a break?';
const TEXT_EVENT = createDelta({content: 'Soon.'});
const POLL_OPTIONS = {timeout: 10_000};

afterEach(() => vi.useRealTimers());

const askQuestion = async ({client}, text = QUESTION) =>
  (await client.post('/chat').send({text}).expect(200)).text;

async function openAnswerStream({token}) {
  const response = await fetch(`${server.url}/chat`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'Accept-Encoding': 'gzip',
    },
    body: JSON.stringify({text: QUESTION}),
  });
  return response.body.pipeThrough(new TextDecoderStream()).getReader();
}

it("answers with the model's text, the citation and the note", async () => {
  modelServer.setEvents(TEXT_EVENT, STOP_EVENTS);

  expect(parseAnswerLines(await askQuestion(await server.createMember()))).toEqual([
    {kind: 'paragraph', text: 'Soon.'},
    {kind: 'source', text: '(EC) 561/2006 Art. 4(d), 7'},
    {kind: 'note', text: 'Always verify legal driving-time limits yourself.'},
  ]);
});

it('gives the model the article, the calculation and the route facts', async () => {
  modelServer.setEvents(TEXT_EVENT, STOP_EVENTS);

  await askQuestion(await server.createMember(), 'I have driven 3 h 40, when is my break?');

  const prompt = modelServer.requests[0].body.messages[0].content;
  expect(prompt).toContain('After 4.5 hours of driving');
  expect(prompt).toContain('Break due in 50 min');
  expect(prompt).toContain('No open route is assigned to you');
});

it("gives the model the caller's earlier exchanges only", async () => {
  const member = await server.createMember();
  modelServer.setEvents(TEXT_EVENT, STOP_EVENTS);
  await askQuestion(member, 'First');
  await askQuestion(await server.createMember({team: member.team}), 'Of a colleague');

  await askQuestion(member, 'Second');

  const [, ...conversation] = modelServer.requests[2].body.messages;
  expect(conversation.map(message => message.content)).toEqual(['First', 'Soon.', 'Second']);
});

it('sends the fields of LLM_EXTRA_BODY', async () => {
  modelServer.setEvents(TEXT_EVENT, STOP_EVENTS);

  await askQuestion(await server.createMember());

  expect(modelServer.requests[0].body.seed).toBe(7);
});

it.each([
  ['fails', response => response.writeHead(503).end('{}')],
  ['says nothing', response => response.end(STOP_EVENTS)],
])('answers from the knowledge base when the model %s', async (_name, respond) => {
  modelServer.respond = respond;

  expect(await askQuestion(await server.createMember())).toContain('After 4.5 hours of driving');
});

it('marks the answer as incomplete when the model fails after its first text', async () => {
  modelServer.setEvents(TEXT_EVENT);

  const lines = parseAnswerLines(await askQuestion(await server.createMember()));

  expect(lines.map(line => line.kind)).toEqual(['paragraph', 'interruption', 'note']);
  expect(isAnswerComplete(lines)).toBe(false);
});

it('forwards text before the model has finished, although the client accepts gzip', async () => {
  modelServer.respond = response => response.write(TEXT_EVENT);

  const reader = await openAnswerStream(await server.createMember());

  expect((await reader.read()).value).toBe('Soon.');
  modelServer.requests[0].response.end(STOP_EVENTS);
});

it('sends line feeds while the model is silent', async () => {
  const member = await server.createMember();
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  modelServer.respond = () => vi.advanceTimersByTime(KEEP_ALIVE_INTERVAL_MS);

  const reader = await openAnswerStream(member);

  expect((await reader.read()).value).toBe('\n');
  modelServer.requests[0].response.end(STOP_EVENTS);
});

it('aborts the model and stores the partial answer when the client disconnects', async () => {
  const member = await server.createMember();
  modelServer.respond = response => response.write(TEXT_EVENT);
  const reader = await openAnswerStream(member);

  await reader.cancel();

  await modelServer.requests[0].closed;
  const readStoredAnswer = async () => (await member.client.get('/chat/messages')).body.messages[1]?.text;
  await expect.poll(readStoredAnswer, POLL_OPTIONS).toMatch(/^Soon\.\n.*incomplete/);
});
