import { readFileSync } from 'node:fs';
import {
  buildOpenApiDocument,
  OPENAPI_PATH,
} from '../../../scripts/build-openapi/buildOpenApiDocument';

it(`${OPENAPI_PATH} matches the route schemas (npm run build:openapi updates it)`, async () => {
  expect(JSON.parse(readFileSync(OPENAPI_PATH, 'utf8'))).toEqual(await buildOpenApiDocument());
});
