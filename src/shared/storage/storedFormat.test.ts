import {z} from 'zod';
import {deserializeValue, serializeValue} from './storedFormat';

const VERSION_1 = {schema: z.number(), migrations: []};
const VERSION_2 = {schema: z.object({count: z.number()}), migrations: [count => ({count})]};

it('migrates a value that an earlier version stored', () => {
  expect(deserializeValue(VERSION_2, serializeValue(VERSION_1, 3))).toEqual({count: 3});
});

it('does not migrate a value of the current version', () => {
  expect(deserializeValue(VERSION_2, serializeValue(VERSION_2, {count: 3}))).toEqual({count: 3});
});

it('returns null for truncated text', () => {
  expect(deserializeValue(VERSION_1, '{"version":1,')).toBeNull();
});
