import fc from 'fast-check';
import {beforeAll, describe, expect, it} from 'vitest';
import {MAX_JSON_BYTE_COUNT} from '../../src/http/requestBody';
import {getOutcome, setUpApiServer} from './apiServer';
import {createValueArbitrary, listExcessiveValues} from './fieldValues';
import {getValue, hasType, listFields, listInputFields, OPERATIONS, replaceValue} from './openApi';
import {CASES} from './operationCases';
import {createTeamFixture} from './teamFixture';

const SAMPLES_PER_FIELD = 2;
const MIN_SAMPLE_COUNT = 10;
const WARNING_LOG_LEVEL = 40;

const server = setUpApiServer();

/** Only refused requests use this team, so it never changes. */
let sharedFixture;
beforeAll(async () => void (sharedFixture = await createTeamFixture(server)));

function hasLimit(schema) {
  if (schema.enum || schema.format === 'uuid') return true;
  if (hasType(schema, 'string')) return 'maxLength' in schema;
  if (hasType(schema, 'array')) return 'maxItems' in schema;
  if (hasType(schema, 'number') || hasType(schema, 'integer'))
    return 'minimum' in schema && 'maximum' in schema;
  return true;
}

it('states a limit for every string, array and number of a request', () => {
  const unlimitedFields = OPERATIONS.flatMap(({operationId, inputSchema}) =>
    listFields(inputSchema)
      .filter(({schema}) => !hasLimit(schema))
      .map(({path}) => `${operationId}: ${path.join('.')}`),
  );

  expect(unlimitedFields).toEqual([]);
});

describe.each(CASES.filter(({operation}) => listFields(operation.inputSchema).length > 0))(
  '$name',
  ({operation, buildInput}) => {
    it('refuses a value outside each stated limit', async () => {
      const input = await buildInput(sharedFixture);
      for (const {path, schema} of listInputFields(operation, input)) {
        for (const value of listExcessiveValues(schema, getValue(input, path))) {
          const response = await server.createRequest(
            operation,
            sharedFixture.caller.token,
            replaceValue(input, path, value),
          );

          expect
            .soft(getOutcome(response), path.join('.'))
            .toBeOneOf(['400 validation_failed', '413 payload_too_large']);
        }
      }
    });

    it('answers generated values without a server error', async () => {
      const validInput = await buildInput(sharedFixture);
      const edits = listInputFields(operation, validInput).map(({path, schema}) =>
        createValueArbitrary(schema, getValue(validInput, path)).map(value => ({path, value})),
      );
      let fixture;

      for (const {path, value} of fc.sample(
        fc.oneof(...edits),
        Math.max(MIN_SAMPLE_COUNT, SAMPLES_PER_FIELD * edits.length),
      )) {
        fixture ??= await createTeamFixture(server, {hasEntities: operation.hasIdField});
        await server.resetRateLimits();
        const input = replaceValue(await buildInput(fixture), path, value);

        const outcome = getOutcome(await server.createRequest(operation, fixture.caller.token, input));

        const description = `${path.join('.')} = ${fc.stringify(value).slice(0, 200)}`;
        expect.soft(outcome, description).toMatch(/^(success|4)/);
        // The plan of a saved route is calculated after the commit, and its failure is only logged.
        const warnings = server.logLines
          .splice(0)
          .filter(line => JSON.parse(line).level >= WARNING_LOG_LEVEL);
        expect.soft(warnings, description).toEqual([]);
        if (outcome === 'success' && operation.method !== 'get') fixture = undefined;
      }
    });
  },
);

describe.each(CASES.filter(({name, operation}) => name === operation.operationId))(
  'the body of $name',
  ({operation, buildInput}) => {
    const {body: bodySchema, files: filesSchema} = operation.inputSchema.properties;

    async function sendBody(contentType, text, fixture = sharedFixture) {
      const {params, query} = await buildInput(fixture);
      return getOutcome(
        await server
          .createRequest(operation, fixture.caller.token, {params, query})
          .type(contentType)
          .send(text),
      );
    }

    if (bodySchema) {
      it.each([
        ['truncated JSON', 'json', '{"name":', '400 malformed_request'],
        ['an unknown charset', 'application/json; charset=unknown', '{}', '400 malformed_request'],
        ['another media type', 'text', '{}', '400 validation_failed'],
        ['deep nesting', 'json', '['.repeat(10_000) + ']'.repeat(10_000), '400 validation_failed'],
        ['too many bytes', 'json', ' '.repeat(MAX_JSON_BYTE_COUNT + 1), '413 payload_too_large'],
      ])('is refused with %s', async (_description, contentType, text, expected) => {
        expect(await sendBody(contentType, text)).toBe(expected);
      });
    } else if (filesSchema) {
      it.each(['json', 'multipart/form-data', 'multipart/form-data; boundary=x'])(
        'is refused as malformed %s',
        async contentType => {
          expect(await sendBody(contentType, '--x\r\nContent')).toBe('400 malformed_request');
        },
      );
    } else {
      it('is ignored', async () => {
        const fixture = await createTeamFixture(server, {hasEntities: operation.hasIdField});

        expect(await sendBody('json', '{"name":', fixture)).toBe('success');
      });
    }
  },
);
