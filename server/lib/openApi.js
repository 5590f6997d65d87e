import { allEndpoints } from '@cyclist-safety/shared/contract';
import { errorBody } from '@cyclist-safety/shared/schemas/common';
import { z } from 'zod';

function jsonSchema(schema, io) {
  const { $schema, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return described;
}

const asJson = (schema, io) => ({ 'application/json': { schema: jsonSchema(schema, io) } });

function parametersIn(place, schema) {
  const { properties = {}, required = [] } = schema ? jsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, each]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: each,
  }));
}

function operationOf({
  id,
  domain,
  summary,
  access,
  params,
  query,
  body,
  form,
  response,
  produces,
  rateLimit,
  bodyLimitBytes,
}) {
  const input = body
    ? asJson(body, 'input')
    : form && { 'multipart/form-data': { schema: jsonSchema(form, 'input') } };
  const output = response ? asJson(response, 'output') : produces && { [produces]: {} };
  const rules = [
    access === 'admin' && 'For admins only.',
    input && `The body may be at most ${bodyLimitBytes} bytes.`,
    rateLimit && `At most ${rateLimit.count} calls in ${rateLimit.perSec} s.`,
  ];
  return {
    operationId: id,
    tags: [domain],
    summary,
    description: rules.filter(Boolean).join(' '),
    security: { public: [], optional: [{}, { accessToken: [] }] }[access],
    parameters: [...parametersIn('path', params), ...parametersIn('query', query)],
    requestBody: input && { required: true, content: input },
    responses: {
      [output ? 200 : 204]: { description: 'Done', content: output },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

/** The contract as an OpenAPI 3.1 document. */
export function describeApi(publicUrl) {
  const paths = {};
  for (const endpoint of allEndpoints) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method.toLowerCase()] =
      operationOf(endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Cyclist Safety', version: '1' },
    servers: [{ url: publicUrl }],
    security: [{ accessToken: [] }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'A refusal or failure', content: asJson(errorBody, 'output') } },
    },
  };
}
