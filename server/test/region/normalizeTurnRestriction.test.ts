import {expect, it} from 'vitest';
import {normalizeTurnRestriction} from '../../src/region/graph/normalizeTurnRestriction';

const FROM = {type: 'way', id: 1, role: 'from'};
const VIA = {type: 'node', id: 2, role: 'via'};
const TO = {type: 'way', id: 3, role: 'to'};

const normalizeRelation = (tags, members = [FROM, VIA, TO]) =>
  normalizeTurnRestriction({id: 1, members, tags: {type: 'restriction', ...tags}});

it.each([
  [{'restriction:motor_vehicle': 'no_left_turn'}, 'restriction'],
  [{restriction: 'no_left_turn', 'restriction:bus': 'no_left_turn'}, 'restriction'],
  [{restriction: 'no_left_turn', hour_on: '07:00', hour_off: '09:00'}, 'restriction'],
  [{'restriction:conditional': 'no_left_turn @ (weight>2.8)'}, 'restriction'],
  [{'restriction:conditional': 'no_left_turn @ (weight>7.5)'}, 'restriction:hgv'],
  [{'restriction:hgv_articulated': 'no_left_turn'}, 'restriction:hgv'],
  [{type: 'restriction:hgv', restriction: 'no_left_turn'}, 'restriction:hgv'],
])('rewrites %o to the key %s', (tags, key) => {
  expect(normalizeRelation(tags)[0].tags).toEqual({type: 'restriction', [key]: 'no_left_turn'});
});

it.each([
  {'restriction:bicycle': 'no_left_turn'},
  {type: 'restriction:bus', restriction: 'no_left_turn'},
  {restriction: 'no_right_turn_on_red'},
  {type: 'multipolygon'},
])('omits %o', tags => {
  expect(normalizeRelation(tags)).toEqual([]);
});

it('keeps no_turn, which Valhalla enforces', () => {
  expect(normalizeRelation({restriction: 'no_turn'})).toHaveLength(1);
});

it('returns one relation for each from way', () => {
  const relations = normalizeRelation({restriction: 'no_entry'}, [FROM, {...FROM, id: 4}, VIA, TO]);

  expect(relations.map(({members}) => members[0].id)).toEqual([1, 4]);
});
