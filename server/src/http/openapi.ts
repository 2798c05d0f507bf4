import swagger, { type SwaggerTransform } from '@fastify/swagger';
import type { Access } from '@relevo/domain/access';
import { errorBody } from '@relevo/domain/api/common';
import { createJsonSchemaTransform, createJsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import serverPackage from '../../package.json' with { type: 'json' };
import type { Api, Routes } from './routes';

const ACCESS_DESCRIPTIONS: Record<Access, string> = {
  public: 'No token is required.',
  account: 'Requires a token.',
  worker: 'Requires the token of an account with a complete profile.',
  ops: 'Requires the token of an operations account.',
};

const schemaRegistry = z.registry<{ id?: string }>().add(errorBody, { id: 'Error' });
const convertRouteSchema = createJsonSchemaTransform({ schemaRegistry });

const errorContent = { 'application/json': { schema: errorBody } };
const ERROR_RESPONSES = {
  '4xx': { description: 'The request was refused. A 429 has a Retry-After header.', content: errorContent },
  '5xx': {
    description: 'The server or a dependency failed. A 503 has a Retry-After header.',
    content: errorContent,
  },
};

/** Converts a route's zod schemas, and adds its access rule and the error responses. */
const describeRoute: SwaggerTransform = (input) => {
  const access = input.route.config?.access;
  if (!access) throw new Error(`${input.url} has no config.access`);
  const schema = {
    ...input.schema,
    tags: [access],
    security: access === 'public' ? [] : [{ bearerAuth: [] }],
    response: { ...(input.schema?.response as object | undefined), ...ERROR_RESPONSES },
  };
  return convertRouteSchema({ ...input, schema });
};

/** Adds every route that is later registered on `api` to the OpenAPI description. */
export async function collectRouteSchemas(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Relevo API', version: serverPackage.version },
      tags: Object.entries(ACCESS_DESCRIPTIONS).map(([name, description]) => ({ name, description })),
      components: {
        securitySchemes: {
          bearerAuth: { type: 'http', scheme: 'bearer', description: 'The token from POST /auth/otp/verify' },
        },
      },
    },
    transform: describeRoute,
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });
}

export const registerOpenApiRoutes: Routes = (api) => {
  api.get(
    '/openapi.json',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Get the OpenAPI description of this API',
        response: { 200: z.record(z.string(), z.unknown()) },
      },
    },
    async () => ({ ...api.swagger() }),
  );
};
