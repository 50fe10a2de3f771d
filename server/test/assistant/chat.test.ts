import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {MAX_QUESTION_LENGTH, parseAnswerLines} from '@domain/chat';
import {DAY_MS} from '@domain/time';
import {listChatMessages, upsertQuestion} from '../../src/modules/assistant/repository';
import {MAX_STORED_EXCHANGE_COUNT} from '../../src/modules/assistant/service';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();

async function askQuestion({client}, text, fields) {
  return parseAnswerLines(
    (
      await client
        .post('/chat')
        .send({text, ...fields})
        .expect(200)
    ).text,
  );
}

const fetchMessages = async ({client}) => (await client.get('/chat/messages').expect(200)).body.messages;

describe('POST /chat', () => {
  it('streams plain text', async () => {
    const {client} = await server.createMember({role: 'driver'});

    const {headers} = await client.post('/chat').send({text: 'AdBlue'});

    expect(headers).toMatchObject({
      'content-type': 'text/plain; charset=utf-8',
      'transfer-encoding': 'chunked',
    });
  });

  it('cites the law of an article', async () => {
    const lines = await askQuestion(await server.createMember(), 'Can I split my break?');

    expect(lines).toContainEqual({kind: 'source', text: '(EC) 561/2006 Art. 7'});
  });

  it.each(['AdBlue', 'I have driven 2 h', 'What is my next stop?', 'Tell me a joke'])(
    'ends the answer to "%s" with the legal note',
    async question => {
      const lines = await askQuestion(await server.createMember(), question);

      expect(lines.at(-1)).toEqual({kind: 'note', text: 'Always verify legal driving-time limits yourself.'});
    },
  );

  it('answers in the language of the question', async () => {
    const [title] = await askQuestion(await server.createMember(), 'Ile trwa odpoczynek dzienny?', {
      locale: 'de',
    });

    expect(title.text).toBe('Odpoczynek dzienny');
  });

  it('declines an unknown subject and offers topics', async () => {
    const [refusal, suggestion] = await askQuestion(await server.createMember(), 'Sing me a song');

    expect(refusal.text).toMatch(/^I have no reliable answer/);
    expect(suggestion.kind).toBe('suggestion');
  });

  it.each([
    ['3 h 40', /^Break due in 50 min/],
    ['4 h 29', /^Break due in 1 min/],
    ['4 h 30', /^Break due now/],
    ['6 h', /^Break due now/],
    ['9 h', /^Daily rest due/],
  ])('calculates the next break after %s of driving', async (drivenTime, expectedTitle) => {
    const [title] = await askQuestion(
      await server.createMember(),
      `I have driven ${drivenTime}, when is my break?`,
    );

    expect(title.text).toMatch(expectedTitle);
  });

  it.each([
    ['blank', ' '],
    ['too long', 'a'.repeat(MAX_QUESTION_LENGTH + 1)],
    ['unstorable', 'a\0b'],
  ])('refuses a text that is %s', async (_name, text) => {
    const {client} = await server.createMember();

    expect((await client.post('/chat').send({text})).body.code).toBe('validation_failed');
  });

  it('refuses a question after the trial', async () => {
    const {team} = await server.createMember();
    server.clock.advanceBy(31 * DAY_MS);
    const {client} = await server.createMember({team});

    expect((await client.post('/chat').send({text: 'AdBlue'})).body.code).toBe('trial_expired');
  });
});

describe('history', () => {
  it('holds the question and the answer', async () => {
    const member = await server.createMember();
    const lines = await askQuestion(member, 'AdBlue');

    const [question, answer] = await fetchMessages(member);

    expect(question).toMatchObject({role: 'user', text: 'AdBlue', exchangeId: answer.exchangeId});
    expect(parseAnswerLines(answer.text)).toEqual(lines);
  });

  it("is hidden from the team's owner", async () => {
    const owner = await server.createMember();
    await askQuestion(await server.createMember({role: 'driver', team: owner.team}), 'AdBlue');

    expect(await fetchMessages(owner)).toEqual([]);
  });

  it('holds a retried question once', async () => {
    const member = await server.createMember();
    const exchangeId = randomUUID();

    await askQuestion(member, 'AdBlue', {exchangeId});
    await askQuestion(member, 'AdBlue', {exchangeId});

    expect(await fetchMessages(member)).toHaveLength(2);
  });

  it('drops the oldest exchange above the limit', async () => {
    const member = await server.createMember();
    const fields = {userId: member.user.id, createdAt: member.user.createdAt};
    for (let index = 0; index < MAX_STORED_EXCHANGE_COUNT; index++)
      await upsertQuestion(server.dependencies.db, {
        ...fields,
        exchangeId: randomUUID(),
        text: `Question ${index}`,
      });

    await askQuestion(member, 'AdBlue');

    expect((await fetchMessages(member))[0].text).toBe('Question 1');
  });

  it('is cleared for the caller only', async () => {
    const member = await server.createMember();
    const colleague = await server.createMember({team: member.team});
    await askQuestion(member, 'AdBlue');
    await askQuestion(colleague, 'AdBlue');

    await member.client.delete('/chat/messages').expect(204);

    expect(await fetchMessages(member)).toEqual([]);
    expect(await fetchMessages(colleague)).toHaveLength(2);
  });

  it('is deleted with the account', async () => {
    const {db} = server.dependencies;
    const member = await server.createMember();
    await askQuestion(member, 'AdBlue');

    await db.execute('DELETE FROM users WHERE id = $1', [member.user.id]);

    expect(await listChatMessages(db, member.user.id)).toEqual([]);
  });
});

it('lists the topics in the requested language', async () => {
  const {client} = await server.createMember();

  const {topics} = (await client.get('/chat/topics?locale=de').expect(200)).body;

  expect(topics).toContainEqual({
    id: 'breakdown',
    category: 'breakdowns',
    title: 'Panne',
    question: 'Was tun bei einer Panne?',
  });
});
