import {writeFile} from 'node:fs/promises';
import {ROUTE_DEFINITIONS} from '../src/contract.js';
import {createOpenApiDocument} from '../src/http/openApi.js';
import {
  serverMessageSchema,
  subscribeMessageSchema,
} from '../src/realtime/schemas.js';

const document = createOpenApiDocument(ROUTE_DEFINITIONS, [
  subscribeMessageSchema,
  serverMessageSchema,
]);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
