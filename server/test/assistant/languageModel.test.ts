import {setImmediate} from 'node:timers/promises';
import {describe, expect, it} from 'vitest';
import {createLanguageModel} from '../../src/modules/assistant/model/languageModel';
import {createDelta, createEvent, DONE_EVENT, startModelServer, STOP_EVENTS} from './modelServer';

const modelServer = await startModelServer();
const MESSAGES = [{role: 'user', content: 'How long is a break?'}];
const LONG_TIMEOUTS = {firstOutputMs: 60_000, idleMs: 60_000, totalMs: 60_000};
const USAGE_EVENT = createEvent({choices: [], usage: {total_tokens: 28}, timings: {predicted_ms: 9}});
const ERROR_EVENT = createEvent({error: {message: 'out of memory', type: 'server_error', code: 500}});
const TEXT_EVENT = createDelta({content: '45 minutes.'});

async function readAnswer({settings = {}, timeouts} = {}) {
  const model = createLanguageModel(modelServer.baseUrl, settings, {...LONG_TIMEOUTS, ...timeouts});
  let answer = '';
  for await (const piece of model.streamAnswer(MESSAGES, new AbortController().signal)) answer += piece;
  return answer;
}

function repeatEvent(event) {
  modelServer.respond = response => {
    const timer = setInterval(() => response.write(event), 5);
    response.on('close', () => clearInterval(timer));
  };
}

describe('request', () => {
  it('carries the model, the key and the extra fields', async () => {
    modelServer.setEvents(TEXT_EVENT, STOP_EVENTS);

    await readAnswer({
      settings: {LLM_MODEL: 'local', LLM_API_KEY: 'key', LLM_EXTRA_BODY: {reasoning_effort: 'none'}},
    });

    expect(modelServer.requests[0]).toMatchObject({
      url: '/v1/chat/completions',
      headers: {authorization: 'Bearer key'},
      body: {model: 'local', messages: MESSAGES, stream: true, reasoning_effort: 'none'},
    });
  });

  it('has no Authorization header without a key', async () => {
    modelServer.setEvents(TEXT_EVENT, STOP_EVENTS);

    await readAnswer();

    expect(modelServer.requests[0].headers).not.toHaveProperty('authorization');
  });

  it('does not follow a redirect', async () => {
    modelServer.respond = response => response.writeHead(307, {Location: '/other'}).end();

    await expect(readAnswer()).rejects.toThrow();
    expect(modelServer.requests).toHaveLength(1);
  });
});

describe('successful stream', () => {
  const createContentEvents = pieces => [...pieces.map(content => createDelta({content})), STOP_EVENTS];
  const streams = {
    'llama.cpp': [
      ':\n\n',
      createDelta({role: 'assistant', content: null}),
      createDelta({reasoning_content: 'Check.'}),
      TEXT_EVENT,
      createDelta({}, 'stop'),
      USAGE_EVENT,
      DONE_EVENT,
    ],
    Ollama: [
      createDelta({role: 'assistant', content: '45'}),
      createDelta({content: ' minutes.'}),
      createDelta({}, 'stop'),
      USAGE_EVENT,
      DONE_EVENT,
    ],
    'Ollama with reasoning': [
      createDelta({role: 'assistant', content: '', reasoning: 'Check.'}),
      TEXT_EVENT,
      STOP_EVENTS,
    ],
    vLLM: [
      ': keep-alive\n\n',
      createDelta({role: 'assistant', content: ''}),
      createDelta({reasoning: 'Check.'}),
      createEvent({
        choices: [
          {delta: {content: '45 minutes.'}, logprobs: null, finish_reason: 'stop', stop_reason: null},
        ],
      }),
      USAGE_EVENT,
      DONE_EVENT,
    ],
    'a think block whose tags span chunks': createContentEvents([
      '\n<th',
      'ink>Check.</thi',
      'nk>\n\n',
      '45',
      ' minutes.',
    ]),
    'a think block in the first chunk': createContentEvents(['<think>Check.</think>45 minutes.']),
  };

  it.each(Object.entries(streams))('yields only the answer of %s', async (_name, events) => {
    modelServer.setEvents(...events);

    expect(await readAnswer()).toBe('45 minutes.');
  });

  it('decodes characters and events that span reads', async () => {
    modelServer.respond = async response => {
      for (const byte of Buffer.from(createDelta({content: 'Łóżko €'}) + STOP_EVENTS)) {
        response.write(Buffer.of(byte));
        await setImmediate();
      }
      response.end();
    };

    expect(await readAnswer()).toBe('Łóżko €');
  });
});

describe('failure', () => {
  it.each([
    [503, {message: 'Loading model', type: 'unavailable_error', code: 503}],
    [400, {message: 'Prompt too long', type: 'exceed_context_size_error', code: 400}],
    [404, {message: 'Unknown model', type: 'not_found_error', code: null}],
    [401, 'Unauthorized'],
  ])('reports status %i with its body', async (status, error) => {
    const body = JSON.stringify({error});
    modelServer.respond = response =>
      response.writeHead(status, {'Content-Type': 'application/json'}).end(body);

    await expect(readAnswer()).rejects.toThrow(`status ${status}: ${body}`);
  });

  it.each([
    ['an error event without [DONE]', [TEXT_EVENT, ERROR_EVENT], 'out of memory'],
    ['an error event before [DONE]', [TEXT_EVENT, ERROR_EVENT, DONE_EVENT], 'out of memory'],
    ['an error as the first event', [ERROR_EVENT, DONE_EVENT], 'out of memory'],
    ['an error event that is a string', [createEvent({error: 'overloaded'})], 'overloaded'],
    ['[DONE] without finish_reason', [TEXT_EVENT, DONE_EVENT], 'got null'],
    ['a stream that ends without any marker', [TEXT_EVENT], 'got null'],
    ['a truncated answer', [TEXT_EVENT, createDelta({}, 'length'), DONE_EVENT], 'got length'],
  ])('rejects %s', async (_name, events, expectedMessage) => {
    modelServer.setEvents(...events);

    await expect(readAnswer()).rejects.toThrow(expectedMessage);
  });
});

describe('timeout', () => {
  it('expires before the first output despite keep-alive comments', async () => {
    repeatEvent(':\n\n');

    await expect(readAnswer({timeouts: {firstOutputMs: 50}})).rejects.toThrow('firstOutputMs');
  });

  it('expires when the output stalls', async () => {
    modelServer.respond = response => response.write(TEXT_EVENT);

    await expect(readAnswer({timeouts: {idleMs: 50}})).rejects.toThrow('idleMs');
  });

  it('expires when the output never ends', async () => {
    repeatEvent(createDelta({reasoning: 'Check.'}));

    await expect(readAnswer({timeouts: {totalMs: 50}})).rejects.toThrow('totalMs');
  });
});
