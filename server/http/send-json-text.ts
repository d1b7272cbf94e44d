import type { FastifyReply } from 'fastify';

/** Sends JSON that is already written out. The route's response schema describes it, but does not check it. */
export function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json').send(json);
}
