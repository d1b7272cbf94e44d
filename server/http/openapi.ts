import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';

import { errorBodySchema } from '@contract/api/errors.schema';

import type { Api } from '../context';

/** Serves `/openapi.json`, made from the schemas of the routes that are added after this. */
export async function describeRoutes(app: Api): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sprueborn API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: (document) =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...document.schema,
          security: document.route.config?.open ? [] : undefined,
          response: Object.assign({ default: errorBodySchema }, document.schema?.response),
        },
      }),
    transformObject: jsonSchemaTransformObject,
  });
  app.get('/openapi.json', { config: { open: true }, schema: { hide: true } }, () => app.swagger());
}
