import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';

const FOR_A_YEAR = 'public, max-age=31536000, immutable';

/** Serves a Vite build, with the compressed copies that the build wrote, and its page at each of `screenPaths`. */
export async function serveBuild(
  http: FastifyInstance,
  prefix: string,
  root: string,
  screenPaths: readonly string[] = [],
): Promise<void> {
  for (const screenPath of screenPaths)
    http.get(
      `${prefix}/${screenPath}`,
      {schema: {hide: true}},
      (_request, reply) =>
        reply
          .header('cache-control', 'no-cache')
          .sendFile('index.html', root, {cacheControl: false}),
    );
  // Each name in this folder holds a hash of the file's content.
  const hashedDir = path.join(root, 'assets');
  await http.register(fastifyStatic, {
    root,
    prefix,
    redirect: true,
    preCompressed: true,
    decorateReply: false,
    setHeaders(reply, file) {
      const isHashed = path.dirname(file) === hashedDir;
      void reply.header('cache-control', isHashed ? FOR_A_YEAR : 'no-cache');
    },
  });
}
