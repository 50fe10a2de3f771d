import {buildMapScene, buildMapVehicle} from '@test/factories/map';
import {MapBridge} from './mapBridge';

const ROUTE_LINE = {id: 'route', kind: 'route', polyline: 'first-polyline'};

function createBridge() {
  const messages = [];
  const bridge = new MapBridge();
  bridge.attachView({postMessage: json => messages.push(JSON.parse(json))});
  bridge.setScene(buildMapScene({lines: [ROUTE_LINE]}));
  return {bridge, messages, getMessageTypes: () => messages.map(message => message.type)};
}

function createLoadedBridge() {
  const result = createBridge();
  result.bridge.resetPage();
  result.messages.length = 0;
  return result;
}

it('sends nothing before the page is ready', () => {
  expect(createBridge().messages).toEqual([]);
});

it('sends nothing for an equal scene', () => {
  const {bridge, messages} = createLoadedBridge();

  bridge.setScene(buildMapScene({lines: [{...ROUTE_LINE}]}));

  expect(messages).toEqual([]);
});

it('does not send a polyline again when its line changes kind', () => {
  const {bridge, messages, getMessageTypes} = createLoadedBridge();

  bridge.setScene(buildMapScene({lines: [{...ROUTE_LINE, kind: 'alternative'}]}));

  expect(getMessageTypes()).toEqual(['setScene']);
  expect(JSON.stringify(messages)).not.toContain(ROUTE_LINE.polyline);
});

it('sends a polyline again after the page has discarded it', () => {
  const {bridge, getMessageTypes} = createLoadedBridge();

  bridge.setScene(buildMapScene({lines: []}));
  bridge.setScene(buildMapScene({lines: [ROUTE_LINE]}));

  expect(getMessageTypes()).toEqual(['setScene', 'addPolyline', 'setScene']);
});

it('sends one message per fix', () => {
  const {bridge, messages} = createLoadedBridge();
  const vehicle = buildMapVehicle();

  bridge.setVehicle(vehicle);

  expect(messages).toEqual([{type: 'setVehicle', vehicle}]);
});

it('sends only the latest fix when a suspended map resumes', () => {
  const {bridge, messages} = createLoadedBridge();
  bridge.setScene(null);
  bridge.setVehicle(buildMapVehicle({offsetM: 10}));
  bridge.setVehicle(buildMapVehicle({offsetM: 20}));

  bridge.setScene(buildMapScene({lines: [ROUTE_LINE]}));

  expect(messages).toEqual([{type: 'setVehicle', vehicle: buildMapVehicle({offsetM: 20})}]);
});

it('restores all state after the page has reloaded', () => {
  const {bridge, getMessageTypes} = createLoadedBridge();
  bridge.setVehicle(buildMapVehicle());

  bridge.resetPage();

  expect(getMessageTypes().slice(1)).toEqual(['addPolyline', 'setScene', 'setVehicle']);
});
