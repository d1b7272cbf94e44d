import { DrizzleQueryError } from 'drizzle-orm';
import { type FastifyReply, type FastifyRequest, type FastifyServerOptions, LogController } from 'fastify';
import { DatabaseError } from 'pg';

type LoggedError = { type: string; message: string; stack: string; code?: unknown; cause?: LoggedError };

/** Drizzle quotes a query's parameters; PostgreSQL's data errors and `JSON.parse` quote the value at fault. */
function safeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return error.query;
  if (error instanceof SyntaxError) return 'Unreadable text';
  return error instanceof DatabaseError && error.code?.startsWith('22') ? 'Unusable value' : error.message;
}

function loggedError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  return {
    type: error.constructor.name,
    message: safeMessage(error),
    stack: error.stack?.replace(error.message, '') ?? '',
    code: 'code' in error ? error.code : undefined,
    cause: error.cause instanceof Error ? loggedError(error.cause) : undefined,
  };
}

/** One line a request, where Fastify writes two. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const line = { req: request, res: reply, responseTime: Math.round(reply.elapsedTime) };
    if (error) reply.log.error({ ...line, err: error }, 'An answer could not be sent');
    else reply.log.info(line, 'Answered');
  }
}

/** JSON lines with no token and no user text: a request is logged by its route, since addresses carry codes. */
export function loggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: loggedError,
    },
  };
}
