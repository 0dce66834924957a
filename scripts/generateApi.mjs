/**
 * Writes src/api/generated/schemas.js from server/openapi.json. With --check it writes nothing and
 * fails if that file is stale.
 */
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createClient } from '@hey-api/openapi-ts';
import prettier from 'prettier';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const INPUT_PATH = path.join(PROJECT_DIRECTORY, 'server/openapi.json');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/api/generated/schemas.js');
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.';

/** The format int64 would generate BigInt, which JSON.stringify refuses. */
function omitIntegerFormat(key, value) {
  return key === 'format' && /^u?int(32|64)$/.test(value) ? undefined : value;
}

/** The generator names its output .ts, but zod schemas hold no type syntax. */
async function generateSchemas(openApiDocument) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'voice-do-api-'));
  try {
    await createClient({
      input: openApiDocument,
      output: { path: outputDirectory, header: HEADER },
      logs: { level: 'silent', file: false },
      plugins: [{ name: 'zod', requests: false, responses: false, dates: { offset: true } }],
    });
    return await readFile(path.join(outputDirectory, 'zod.gen.ts'), 'utf8');
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

function generateTypedefs(schemaSource) {
  return [...schemaSource.matchAll(/^export const z(\w+)/gm)]
    .map(([, name]) => `/** @typedef {import('zod').infer<typeof z${name}>} ${name} */`)
    .join('\n');
}

async function generateSource() {
  const openApiDocument = JSON.parse(await readFile(INPUT_PATH, 'utf8'), omitIntegerFormat);
  const schemaSource = await generateSchemas(openApiDocument);
  return prettier.format(`${schemaSource}\n${generateTypedefs(schemaSource)}`, {
    ...(await prettier.resolveConfig(OUTPUT_PATH)),
    parser: 'babel',
  });
}

const source = await generateSource();
if (!process.argv.includes('--check')) {
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, source);
} else if (source !== (await readFile(OUTPUT_PATH, 'utf8'))) {
  console.error('src/api/generated/schemas.js is stale. Run: npm run generate:api');
  process.exitCode = 1;
}
