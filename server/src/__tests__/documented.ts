import { expect } from 'vitest';
import { z } from 'zod';

const UNLISTED = ['/', '/openapi.json'];

const expectToFit = (schema, value) =>
  expect(z.fromJSONSchema(schema).safeParse(value).error).toBeUndefined();

/** The OpenAPI document lists the route, and describes a request that worked and its reply. */
export function expectDocumented(document, { method, url, access }, sample, reply) {
  if (UNLISTED.includes(url)) return;
  const operation = document.paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
  expect(operation['x-access']).toBe(access);
  const inPath = (operation.parameters ?? []).filter(parameter => parameter.in === 'path');
  expect(inPath.map(({ name }) => `:${name}`)).toEqual(url.match(/:\w+/g) ?? []);
  expect(operation.responses.default.content['application/json'].schema.required).toEqual([
    'message',
  ]);

  if (sample.raw) expect(operation.requestBody.content).toHaveProperty([sample.type.split(';')[0]]);
  // A provider decides what its webhooks send.
  if (sample.body && !url.includes('webhook')) {
    expectToFit(operation.requestBody.content['application/json'].schema, sample.body);
  }

  const { content = {} } = operation.responses[reply.status];
  expect(Object.keys(content)).toEqual(reply.text ? [reply.type] : []);
  if (reply.type === 'application/json')
    expectToFit(content[reply.type].schema, JSON.parse(reply.text));
}
