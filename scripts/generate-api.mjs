// Writes server/openapi.json and, from it, the files in src/api/generated/.
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import generateTypes, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';
import ts from 'typescript';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OPENAPI_PATH = path.join(ROOT_DIRECTORY, 'server/openapi.json');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/api/generated');
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';
const APP_PATH_PREFIX = '/api/';
const CONSTRAINT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'maxItems', 'pattern'];

function listOperations(document) {
  return Object.values(document.paths).flatMap((pathItem) => Object.values(pathItem));
}

function resolveSchema(document, schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

async function readAppDocument() {
  const document = JSON.parse(await readFile(OPENAPI_PATH, 'utf8'));
  const paths = Object.entries(document.paths).filter(([url]) => url.startsWith(APP_PATH_PREFIX));
  return { ...document, paths: Object.fromEntries(paths) };
}

async function renderEndpoints(appDocument) {
  // The generator names a body argument after its schema, and an anonymous one `body`.
  const document = structuredClone(appDocument);
  for (const operation of listOperations(document)) {
    operation.requestBody &&= { content: { 'application/json': { schema: { type: 'object' } } } };
  }

  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'shopbell-openapi-'));
  try {
    const schemaFile = path.join(temporaryDirectory, 'openapi.json');
    await writeFile(schemaFile, JSON.stringify(document));
    const source = await generateEndpoints({
      schemaFile,
      apiFile: '../baseApi',
      apiImport: 'baseApi',
      exportName: 'api',
      hooks: { queries: true, lazyQueries: true, mutations: true },
      tag: true,
      encodePathParams: true,
    });
    return ts.transpile(source, { target: 'esnext', module: 'esnext' });
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

function extractConstraints(document, propertySchema) {
  // A nullable field is `anyOf: [schema, null]`.
  const variants = [propertySchema, ...(propertySchema.anyOf ?? [])];
  const entries = variants.flatMap((variant) => Object.entries(resolveSchema(document, variant)));
  return Object.fromEntries(entries.filter(([keyword]) => CONSTRAINT_KEYWORDS.includes(keyword)));
}

function renderConstraints(document) {
  const constraints = {};
  for (const { operationId, requestBody } of listOperations(document)) {
    for (const { schema } of Object.values(requestBody?.content ?? {})) {
      const { properties = {} } = resolveSchema(document, schema);
      constraints[operationId] ??= {};
      for (const [fieldName, propertySchema] of Object.entries(properties)) {
        constraints[operationId][fieldName] = extractConstraints(document, propertySchema);
      }
    }
  }
  return `export const requestConstraints = ${JSON.stringify(constraints)};`;
}

async function writeGeneratedFile(fileName, source) {
  const filepath = path.join(OUTPUT_DIRECTORY, fileName);
  const options = await resolveConfig(filepath);
  await writeFile(filepath, await format(HEADER + source, { ...options, filepath }));
}

execFileSync('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev.export_openapi'], {
  cwd: ROOT_DIRECTORY,
  stdio: 'inherit',
});

const appDocument = await readAppDocument();
await writeGeneratedFile('endpoints.js', await renderEndpoints(appDocument));
await writeGeneratedFile('constraints.js', renderConstraints(appDocument));
await writeGeneratedFile('schema.d.ts', astToString(await generateTypes(appDocument)));
