import swagger from '@fastify/swagger';
import { API_PREFIX, API_VERSION } from '@padel/core/contract/route.ts';
import type { type } from 'arktype';
import type { FastifyInstance, FastifySchema } from 'fastify';
import type { Route } from './defineRoute.ts';
import { getRouteSchema } from './registerRoutes.ts';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };
const PROBLEM_RESPONSE = {
  description: 'An RFC 9457 problem document',
  content: {
    'application/problem+json': {
      schema: {
        type: 'object',
        required: ['title', 'status', 'code'],
        properties: {
          title: { type: 'string' },
          status: { type: 'integer' },
          code: { type: 'string' },
        },
      },
    },
  },
};

function toJsonSchema(schema: type.Any | undefined) {
  return schema?.['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
}

function describeRoute({ key, access }: Route): FastifySchema {
  const {
    summary,
    params,
    query,
    body,
    maxUploadBytes,
    response,
    downloadType,
    status = 200,
  } = getRouteSchema(key);
  const successSchema = downloadType
    ? { content: { [downloadType]: { schema: BINARY_SCHEMA } } }
    : toJsonSchema(response);
  return {
    summary,
    description: `Access: ${access}`,
    security: access === 'public' || access === 'personalized' ? [] : [{ bearer: [] }],
    params: toJsonSchema(params),
    querystring: toJsonSchema(query),
    ...(maxUploadBytes
      ? { consumes: ['application/octet-stream'], body: BINARY_SCHEMA }
      : { body: toJsonSchema(body) }),
    response: {
      ...(successSchema ? { [status]: successSchema } : { 204: { type: 'null' } }),
      default: PROBLEM_RESPONSE,
    },
  };
}

type RequestBody = {
  required: boolean;
  content: Record<string, { schema: { type?: string; required?: string[] } }>;
};
type Paths = Record<string, Record<string, { requestBody?: RequestBody }>>;

/** The plugin marks every body as required, but the server reads a missing JSON body as `{}`. */
function markOptionalBodies(paths: Paths): void {
  for (const { requestBody } of Object.values(paths).flatMap((path) => Object.values(path))) {
    const schema = requestBody?.content['application/json']?.schema;
    if (requestBody && schema?.type === 'object' && !schema.required?.length)
      requestBody.required = false;
  }
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Padel Tennis Booking API', version: String(API_VERSION) },
      servers: [{ url: API_PREFIX }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route: { config } }) => ({
      url,
      schema: config?.route ? describeRoute(config.route) : { hide: true },
    }),
    transformObject: (documents) => {
      const document =
        'openapiObject' in documents ? documents.openapiObject : documents.swaggerObject;
      markOptionalBodies(document.paths as Paths);
      return document;
    },
  });
  app.get(`${API_PREFIX}/openapi.json`, () => app.swagger());
}
