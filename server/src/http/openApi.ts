import swagger from '@fastify/swagger';
import type { FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './api';

const FILE = { type: 'string', format: 'binary' };

const REFUSAL = {
  description: 'Refused, with the reason in words for the member',
  type: 'object',
  properties: { message: { type: 'string' } },
  required: ['message'],
};

/** What zod does not describe: files that a route `consumes` or `produces`, and empty replies. */
function bodiesOf({ body, response, consumes, produces }: FastifySchema) {
  const isForm = consumes?.includes('multipart/form-data');
  const upload = consumes && (isForm ? { type: 'object', properties: { file: FILE } } : FILE);
  const download = produces?.map(type => [
    type,
    { schema: type.endsWith('json') ? { type: 'object' } : FILE },
  ]);
  const success = download
    ? { 200: { description: 'The file', content: Object.fromEntries(download) } }
    : (response ?? { 204: { description: 'Done', type: 'null' } });
  return { body: body ?? upload, produces: undefined, response: { ...success, default: REFUSAL } };
}

/** Serves `/openapi.json`, made from the schemas of the routes added after this. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'CoachFit', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: document => {
      const { schema, url } = jsonSchemaTransform(document);
      const access = document.route.config?.access;
      const security = access === 'public' ? [] : [{ accessToken: [] }];
      return {
        url,
        schema: { ...schema, ...bodiesOf(schema ?? {}), security, 'x-access': access },
      };
    },
  });
  api.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
    api.swagger(),
  );
}
