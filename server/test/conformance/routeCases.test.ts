import fs from 'node:fs';
import path from 'node:path';
import {beforeAll, describe, expect, it} from 'vitest';
import {readPbf} from '../../src/region/osm/readPbf';
import {listWayNames} from '../support/roadNetwork';
import {setUpTestServer} from '../support/testServer';

const CASE_DIRECTORY = path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'route-cases');

describe.each(['adr-tunnels', 'restriction-tags', 'restriction-topology'])('%s', fileName => {
  const pbfPath = path.join(CASE_DIRECTORY, `${fileName}.osm.pbf`);
  const cases = JSON.parse(fs.readFileSync(path.join(CASE_DIRECTORY, `${fileName}.json`), 'utf8'));
  const server = setUpTestServer({region: pbfPath});
  const osmData = {nodes: [], ways: []};
  let client;

  beforeAll(async () => {
    ({client} = await server.createMember({role: 'driver'}));
    for await (const block of readPbf(pbfPath)) {
      osmData.nodes.push(...block.readNodes());
      osmData.ways.push(...block.readWays());
    }
  });

  it.each(cases)('$name', async ({request, expectedWayName, forbiddenWayName, isRouteRequired}) => {
    const {status, body} = await client.post('/route').send(request);

    expect(expectedWayName || isRouteRequired ? [200] : [200, 422]).toContain(status);
    const wayNames = status === 200 ? listWayNames(osmData, body.polyline) : [];
    if (expectedWayName) expect(wayNames).toContain(expectedWayName);
    if (forbiddenWayName) expect(wayNames).not.toContain(forbiddenWayName);
  });
});
