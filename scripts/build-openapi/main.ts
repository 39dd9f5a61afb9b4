import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { buildOpenApiDocument, OPENAPI_PATH } from './buildOpenApiDocument';

async function writeOpenApiDocument(): Promise<void> {
  const json = JSON.stringify(await buildOpenApiDocument());
  const prettierOptions = await resolveConfig(OPENAPI_PATH);
  await writeFile(OPENAPI_PATH, await format(json, { ...prettierOptions, parser: 'json' }));
  console.log(`Wrote ${OPENAPI_PATH}`);
}

void writeOpenApiDocument();
