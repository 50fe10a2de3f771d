import fs from 'node:fs';
import path from 'node:path';
import {operations} from '../src/operations';
import {SERVER_DIRECTORY} from '../src/paths';
import {createOpenApiDocument} from './openApiDocument';

const document = createOpenApiDocument(operations);
fs.writeFileSync(path.join(SERVER_DIRECTORY, 'openapi.json'), `${JSON.stringify(document, null, 2)}\n`);
