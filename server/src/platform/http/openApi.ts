import swagger, {type SwaggerTransform} from '@fastify/swagger';
import {endpoints, type Endpoint, type EndpointName} from '@physio/contract';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';

const FILE = {type: 'string', format: 'binary'};
const UPLOAD = {
  consumes: ['multipart/form-data'],
  body: {type: 'object', required: ['file'], properties: {file: FILE}},
};
const DOWNLOAD = {
  200: {description: 'The file', content: {'*/*': {schema: FILE}}},
};
const NO_CONTENT = {204: {description: 'Done', type: 'null'}};

/** Adds the bodies that are not JSON, and so have no schema in the contract. */
const describe: SwaggerTransform = route => {
  const {schema, url} = jsonSchemaTransform(route);
  const name = schema?.operationId as EndpointName | undefined;
  if (!name) return {schema, url};
  const {reply, status}: Endpoint = endpoints[name];
  const response = {
    ...(schema.response as object),
    ...(!reply && (status === 204 ? NO_CONTENT : DOWNLOAD)),
  };
  return {
    url,
    schema: {...schema, response, ...(name === 'uploadMedia' && UPLOAD)},
  };
};

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: {title: 'Physio Booking', version: '1'},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform: describe,
  });
  app.get('/openapi.json', {schema: {hide: true}}, () => app.swagger());
}
