import {
  fastify,
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
} from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { sendError } from './errorHandler';
import { RelayError } from './relayError';

const MAX_BODY_BYTES = 8 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
/** The app's own timeout. A phone that lost its signal mid-request would block shutdown. */
const DRAIN_TIMEOUT_MS = 8000;

export interface ServerOptions {
  logger: FastifyBaseLogger;
  getNowMs: () => number;
  /** Whether, or from which proxy addresses, X-Forwarded-For gives the client address. */
  trustProxy: boolean | string[];
}

/** A Fastify instance with the rules that all routes share, and no route. */
export function createServer({ logger, getNowMs, trustProxy }: ServerOptions): FastifyInstance {
  let isClosing = false;

  function setCommonHeaders(reply: FastifyReply): void {
    // A cached Server-Time would corrupt the app's clock offset.
    reply.header('server-time', getNowMs()).header('cache-control', 'no-store');
    // Otherwise a request in flight at shutdown leaves a keep-alive connection that blocks it.
    if (isClosing) reply.header('connection', 'close');
  }

  const app = fastify({
    loggerInstance: logger,
    // Request logs would hold client addresses and the ids in URLs.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: () => logger,
    trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    // A malformed URL fails before routing, so no hook runs for it.
    frameworkErrors(error, request, reply) {
      setCommonHeaders(reply);
      sendError(error, request, reply);
    },
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => {
    sendError(
      new RelayError(404, 'NOT_FOUND', 'No route matches the method and URL'),
      request,
      reply,
    );
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    setCommonHeaders(reply);
    done();
  });
  app.addHook('preClose', (done) => {
    isClosing = true;
    setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    done();
  });
  return app;
}
