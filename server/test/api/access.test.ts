import {randomUUID} from 'node:crypto';
import {beforeAll, describe, expect, it} from 'vitest';
import {TEAM_HEADER} from '@domain/accountRules';
import {DAY_MS} from '@domain/time';
import {getOutcome, setUpApiServer} from './apiServer';
import {getValue, listInputFields, MUTATION_TYPES, OPERATIONS, replaceValue} from './openApi';
import {CASES, MUTATION_CASES, MUTATION_TABLE, OPERATION_TABLE} from './operationCases';
import {createTeamFixture, listTeamRows} from './teamFixture';

const ROLES = ['driver', 'dispatcher', 'owner'];

/** By access: the outcome for a user without a team, and for each of `ROLES`. */
const EXPECTED_OUTCOMES = {
  public: ['success', 'success', 'success', 'success'],
  account: ['success', 'success', 'success', 'success'],
  withoutTeam: ['success', '409 already_member', '409 already_member', '409 already_member'],
  driver: ['403 team_required', 'success', 'success', 'success'],
  dispatcher: ['403 team_required', '403 forbidden', 'success', 'success'],
  owner: ['403 team_required', '403 forbidden', '403 forbidden', 'success'],
};

const server = setUpApiServer();

/** Only outsiders address this team, so its rows must never change. */
let target;
let targetRows;

beforeAll(async () => {
  target = await createTeamFixture(server);
  await target.caller.client
    .post('/chat')
    .send({text: target.privateText, exchangeId: target.exchangeId})
    .expect(200);
  targetRows = await listTeamRows(server.dependencies, target.team);
});

const fetchOutcome = async (operation, token, input) =>
  getOutcome(await server.createRequest(operation, token, await input));

async function expectTargetIsolated(response) {
  const text = response.text ?? String(response.body);
  for (const secret of [target.privateText, target.inviteCode, target.colleague.user.email])
    expect(text).not.toContain(secret);
  expect(await listTeamRows(server.dependencies, target.team)).toEqual(targetRows);
}

it('has a table row for every operation in openapi.json', () => {
  expect(Object.keys(OPERATION_TABLE).sort()).toEqual(OPERATIONS.map(({operationId}) => operationId).sort());
});

it('has a table row for every mutation type in openapi.json', () => {
  expect(Object.keys(MUTATION_TABLE).sort()).toEqual(MUTATION_TYPES.toSorted());
});

describe.each(CASES)('$name', ({operation, access, expiredOutcome, buildInput}) => {
  const isPublic = access === 'public';
  const [withoutTeamOutcome, ...roleOutcomes] = EXPECTED_OUTCOMES[access];
  const createFixture = role => createTeamFixture(server, {role, hasEntities: operation.hasIdField});
  // Credentials and invite codes do permit a change, so they never come from the target.
  const buildNonMemberInput = async () => buildInput(operation.hasIdField ? target : await createFixture());

  it(`${isPublic ? 'needs no' : 'requires a'} token`, async () => {
    expect(await fetchOutcome(operation, undefined, buildNonMemberInput())).toBe(
      isPublic ? 'success' : '401 unauthorized',
    );
  });

  it(`answers a user without a team with ${withoutTeamOutcome}`, async () => {
    const {token} = await server.createMember({team: null});

    expect(await fetchOutcome(operation, token, buildNonMemberInput())).toBe(withoutTeamOutcome);
  });

  it.each(ROLES.map((role, index) => [role, roleOutcomes[index]]))(
    'answers role %s with %s',
    async (role, expected) => {
      const fixture = await createFixture(role);

      expect(await fetchOutcome(operation, fixture.caller.token, buildInput(fixture))).toBe(expected);
    },
  );

  it(`answers ${expiredOutcome} after the trial`, async () => {
    const fixture = await createFixture();
    const {token} = access === 'withoutTeam' ? await server.createMember({team: null}) : fixture.caller;
    server.clock.setNow(fixture.team.trialEndsAt);
    server.clock.advanceBy(DAY_MS);

    expect(await fetchOutcome(operation, token, buildInput(fixture))).toBe(expiredOutcome);
  });
});

describe("with another team's token", () => {
  it.each(CASES.filter(({access}) => access !== 'public'))(
    '$name answers $otherTeamOutcome, and neither discloses nor changes the team',
    async ({operation, otherTeamOutcome, buildInput}) => {
      const {token} = await server.createMember();

      const response = await server.createRequest(operation, token, buildInput(target));

      expect(getOutcome(response)).toBe(otherTeamOutcome);
      await expectTargetIsolated(response);
    },
  );

  it.each(CASES.filter(({access}) => ROLES.includes(access)))(
    `$name refuses the team's ID in ${TEAM_HEADER}`,
    async ({operation, buildInput}) => {
      const {token} = await server.createMember();

      const response = await server
        .createRequest(operation, token, buildInput(target))
        .set(TEAM_HEADER, target.team.id);

      expect(getOutcome(response)).toBe('403 team_required');
    },
  );
});

describe("with another team's ID in an otherwise valid input", () => {
  async function sendWithId({operation, buildInput}, path, id) {
    const fixture = await createTeamFixture(server);
    return server.createRequest(operation, fixture.caller.token, replaceValue(buildInput(fixture), path, id));
  }

  it.each(CASES.filter(({operation, name}) => operation.hasIdField && name !== 'synchronize'))(
    '$name treats each ID like one that does not exist',
    async testCase => {
      expect.hasAssertions();
      const targetInput = testCase.buildInput(target);
      for (const {path, schema} of listInputFields(testCase.operation, targetInput)) {
        const targetId = getValue(targetInput, path);
        if (schema.format !== 'uuid' || !targetId) continue;

        const response = await sendWithId(testCase, path, targetId);

        expect(getOutcome(response), path.join('.')).toBe(
          getOutcome(await sendWithId(testCase, path, randomUUID())),
        );
        expect(getOutcome(response), path.join('.')).not.toMatch(/^5/);
        await expectTargetIsolated(response);
      }
    },
  );
});

it.each(MUTATION_CASES)(
  '$name answers another driver of the team with $colleagueOutcome',
  async ({operation, colleagueOutcome, buildInput}) => {
    const fixture = await createTeamFixture(server, 'driver');

    expect(await fetchOutcome(operation, fixture.colleague.token, buildInput(fixture))).toBe(
      colleagueOutcome,
    );
  },
);
