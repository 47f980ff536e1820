import {
  apiError,
  endpoints,
  type BodyOf,
  type Endpoint,
  type EndpointName,
  type Endpoints,
  type ParamsOf,
  type QueryOf,
  type ReplyOf,
} from '@physio/contract';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {Authenticate, Caller, Context} from '../context';
import {createAdmission} from './admission';
import {fingerprintOf, type RequestInput} from './fingerprint';
import {finishBeforeClose} from './unfinished';

interface Input<E> {
  caller: E extends {access: 'public'}
    ? null
    : E extends {admitsVisitors: true}
      ? Caller | null
      : Caller;
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A Buffer is a reply that is JSON already. */
type Output<E> = E extends {reply: unknown} ? ReplyOf<E> | Buffer : unknown;

/** Serves one endpoint of the contract, which says who may call it and how. */
export type Route = <Name extends EndpointName>(
  name: Name,
  handler: (input: Input<Endpoints[Name]>) => Promise<Output<Endpoints[Name]>>,
) => void;

function receiptOf(
  name: EndpointName,
  request: FastifyRequest,
): Caller['receipt'] {
  const endpoint: Endpoint = endpoints[name];
  // A part with no schema has not been validated.
  const query = endpoint.query && request.query;
  const body = endpoint.body && request.body;
  const {params} = request;
  const {clientId} = {...(query as object), ...(body as object)} as {
    clientId?: string;
  };
  if (!clientId) return undefined;
  const sent = request.getDecorator<RequestInput>('sent');
  return {
    clientId,
    fingerprint: fingerprintOf(name, params, {query, body}, sent),
  };
}

/** To OpenAPI, an empty requirement makes the others optional. */
function securityOf({
  access,
  admitsVisitors,
}: Endpoint): Record<string, string[]>[] {
  if (access === 'public') return [];
  return admitsVisitors ? [{bearer: []}, {}] : [{bearer: []}];
}

export function createRouter(
  app: FastifyInstance,
  ctx: Context,
  authenticate: Authenticate,
): Route {
  app.decorateRequest('caller', null);
  app.decorateRequest('sent', null);
  const finish = finishBeforeClose(app);
  const {admit, countReply} = createAdmission(ctx, authenticate);

  return (name, handler) => {
    const endpoint: Endpoint = endpoints[name];
    const {method, path, summary, params, query, body, status = 200} = endpoint;
    app.route({
      method,
      url: path,
      schema: {
        operationId: name,
        summary,
        security: securityOf(endpoint),
        ...(params && {params}),
        ...(query && {querystring: query}),
        ...(body && {body}),
        response: {
          ...(endpoint.reply && {[status]: endpoint.reply}),
          '4xx': apiError,
        },
      },
      async onRequest(request) {
        request.setDecorator('caller', await finish(admit(endpoint, request)));
      },
      // Validation replaces both parts with copies.
      preValidation(request, _reply, done) {
        request.setDecorator('sent', {
          query: request.query,
          body: request.body,
        });
        done();
      },
      onSend(request, _reply, payload, done) {
        countReply(request, payload);
        done();
      },
      async handler(request, reply) {
        const identity = request.getDecorator<Caller | null>('caller');
        const receipt = method === 'GET' ? undefined : receiptOf(name, request);
        const input = {
          caller: identity && {id: identity.id, role: identity.role, receipt},
          params: request.params,
          query: request.query,
          body: request.body,
          request,
          reply: reply.code(status),
        } as unknown as Parameters<typeof handler>[0];
        const output = await finish(handler(input));
        if (output instanceof Buffer)
          void reply.type('application/json; charset=utf-8');
        return status === 204 ? reply.send() : output;
      },
    });
  };
}
