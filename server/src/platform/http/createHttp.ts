import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import {limits, SCREEN_PATHS, SERVER_TIME_HEADER} from '@physio/contract';
import Fastify, {type FastifyInstance} from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';
import type {Clock} from '../clock';
import type {Config} from '../config';
import {describeThrown, notFound} from '../errors';
import {serveBuild} from './builtFiles';
import {replyWithError} from './errorReplies';
import {serveOpenApi} from './openApi';

/** A silent client is then cut off. The app gives a transfer up after 90 s. */
const SILENCE_MS = 120_000;

function acceptOnlyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    // Many clients send this content type on every request, a DELETE too.
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );
}

export async function createHttp(
  config: Config,
  clock: Clock,
): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: limits.jsonBodyBytes,
    connectionTimeout: SILENCE_MS,
    trustProxy: config.trustedProxies ?? false,
    frameworkErrors: replyWithError,
    logger: {
      level: config.logLevel,
      stream: process.stderr,
      // Queries and a database error's details can hold places and health data.
      serializers: {
        req: ({method, routeOptions}) => ({method, url: routeOptions.url}),
        err: (thrown: unknown) => {
          const {name = typeof thrown, stack = ''} =
            thrown instanceof Error ? thrown : {};
          return {type: name, message: describeThrown(thrown), stack};
        },
      },
    },
  });
  acceptOnlyJson(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    void reply
      .header(SERVER_TIME_HEADER, clock.now().toISOString())
      .header('cache-control', 'no-store');
    done();
  });

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        'connect-src': ["'self'", 'data:', 'blob:'],
        'media-src': ["'self'", 'blob:'],
        'font-src': ["'self'"],
        // react-native-web writes its styles at run time.
        'style-src': ["'self'", "'unsafe-inline'"],
        // HTTPS ends at the operator's proxy, and the demo has none.
        'upgrade-insecure-requests': null,
      },
    },
  });
  await serveOpenApi(app);
  // Gives `sendFile` to the routes of uploads and clips, which are not compressed.
  await app.register(fastifyStatic, {serve: false});
  await serveBuild(app, '/app', config.appDir, Object.values(SCREEN_PATHS));
  app.get('/', {schema: {hide: true}}, (_request, reply) =>
    reply.redirect('/app/'),
  );
  return app;
}
