import {expect, it} from 'vitest';
import {NO_HAZMAT} from '@domain/hazmat';
import {encodePolyline} from '@domain/polyline';
import {createRoadPath} from '../../src/modules/routing/path/createRoadPath';
import {TRUCK} from '../support/routeRequest';

it('gives a ferry across the open sea the country of its destination', () => {
  const shape = encodePolyline([
    {lat: 54.5, lon: 0.5},
    {lat: 52.5, lon: 4.5},
  ]);
  const ferry = {use: 'ferry', begin_shape_index: 0, end_shape_index: 1, end_node: {admin_index: 0}};
  const trace = {shape, edges: [ferry], admins: [{country_code: 'NL'}]};

  const {edges} = createRoadPath({shape, maneuvers: []}, trace, [], {vehicle: TRUCK, hazmat: NO_HAZMAT});

  expect(edges).toMatchObject([{isFerry: true, country: 'NL'}]);
});
