/**
 * Writes `server/openapi.json` from the server's schemas, and the app's API types and input
 * limits from that file. With `--check` it writes nothing and fails if a file is stale.
 */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import openapiTS, { astToString, type OpenAPI3, type SchemaObject } from 'openapi-typescript';
import prettier from 'prettier';
import ts from 'typescript';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const GENERATED_NOTICE = '// Generated from server/openapi.json by `npm run generate:api`.\n';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum'];

type Limits = Record<string, unknown>;

function mapNonEmpty<Value>(
  record: Record<string, Value>,
  getLimits: (value: Value) => Limits,
): Limits {
  const entries = Object.entries(record).map(([name, value]) => [name, getLimits(value)] as const);
  return Object.fromEntries(entries.filter(([, limits]) => Object.keys(limits).length > 0));
}

function getFieldLimits(field: SchemaObject): Limits {
  // A nullable field states its limits in the first member of `anyOf`.
  const keywords = Object.entries({ ...field, ...field.anyOf?.[0] });
  return Object.fromEntries(keywords.filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));
}

function generateInputLimits(document: OpenAPI3): string {
  const limits = mapNonEmpty(document.components?.schemas ?? {}, (schema) =>
    mapNonEmpty(
      'properties' in schema ? (schema.properties as Record<string, SchemaObject>) : {},
      getFieldLimits,
    ),
  );
  return `export const inputLimits = ${JSON.stringify(limits)} as const;`;
}

async function generateTypes(document: OpenAPI3): Promise<string> {
  const nodes = await openapiTS(document, {
    defaultNonNullable: false,
    transform: ({ format }) =>
      format === 'binary' ? ts.factory.createTypeReferenceNode('Blob') : undefined,
  });
  return astToString(nodes);
}

async function formatSource(source: string): Promise<string> {
  const options = await prettier.resolveConfig(__filename);
  return prettier.format(GENERATED_NOTICE + source, { ...options, parser: 'typescript' });
}

async function generateFiles(): Promise<void> {
  const documentJson = execFileSync('.venv/bin/python', ['-m', 'stagewatch.openapi'], {
    cwd: path.join(PROJECT_DIRECTORY, 'server'),
    encoding: 'utf8',
  });
  const document: OpenAPI3 = JSON.parse(documentJson);
  const contentByFile = {
    'server/openapi.json': documentJson,
    'src/services/api/inputLimits.ts': await formatSource(generateInputLimits(document)),
    'src/services/api/schema.d.ts': await formatSource(await generateTypes(document)),
  };

  for (const [file, content] of Object.entries(contentByFile)) {
    const filePath = path.join(PROJECT_DIRECTORY, file);
    if (!process.argv.includes('--check')) {
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${file} is stale. Run \`npm run generate:api\`.`);
      process.exitCode = 1;
    }
  }
}

void generateFiles();
