import { readFileSync } from 'node:fs';
import { ROUTES } from '@askyonder/server/routes/index';
import { expect, test } from 'vitest';
import { OPENAPI_FILE, openApiDocument } from '../openapi/document';

const published = JSON.parse(readFileSync(OPENAPI_FILE, 'utf8'));

test('docs/openapi.json is current; `npm run openapi` rewrites it', () => {
  expect(published).toEqual(openApiDocument());
});

test('every call is there, with the parameters that its path names', () => {
  const calls = Object.entries(published.paths).flatMap(([path, methods]) =>
    Object.values(methods).map(({ parameters = [] }) => ({ path, parameters })),
  );
  expect(calls).toHaveLength(ROUTES.length);
  for (const { path, parameters } of calls) {
    const declared = parameters.filter(each => each.in === 'path').map(({ name }) => `{${name}}`);
    expect(declared).toEqual(path.match(/\{\w+\}/g) ?? []);
  }
});
