import { ErrorReply } from '@journal/core/api/errors.ts';
import type { Env, MiddlewareHandler } from 'hono';
import { describeRoute, resolver, validator, type ResponsesWithResolver } from 'hono-openapi';
import * as v from 'valibot';
import { REFUSALS, refuse, type Refusal } from './refusals.ts';

// JSON Schema has no word for trimming or lower-casing.
const JSON_SCHEMA = { options: { ignoreActions: ['trim', 'to_lower_case'] } };

interface Contract {
  summary: string;
  /** Without one, success is 204. */
  reply?: v.GenericSchema;
  token?: 'needed' | 'optional';
  refusals?: Refusal[];
}

/** A route's entry in the OpenAPI document. */
export function described({ summary, reply, token, refusals = [] }: Contract): MiddlewareHandler {
  const json = (description: string, schema: v.GenericSchema): ResponsesWithResolver[string] => ({
    description,
    content: { 'application/json': { schema: resolver(schema, JSON_SCHEMA) } },
  });
  const responses: ResponsesWithResolver = reply
    ? { 200: json('Done.', reply) }
    : { 204: { description: 'Done.' } };
  const all: Refusal[] = token === 'needed' ? ['unauthorized', ...refusals] : refusals;
  for (const [status, names] of Map.groupBy(all, (name) => REFUSALS[name][0])) {
    responses[status] = json(names.map((name) => `\`${name}\`: ${REFUSALS[name][1]}`).join(' '), ErrorReply);
  }
  const bearer: Record<string, string[]> = { bearer: [] };
  const security = { needed: [bearer], optional: [bearer, {}], none: [] }[token ?? 'none'];
  return describeRoute({ summary, responses, security });
}

type Validated<Body> = MiddlewareHandler<Env, string, { in: { json: Body }; out: { json: Body } }>;

/** Validates a JSON body. The validator's own refusal would echo the request, so ours replaces it. */
export function body<Body extends object>(schema: v.GenericSchema<unknown, Body>): Validated<Body> {
  return validator(
    'json',
    v.config(schema, { abortEarly: true }),
    (result, c) => (result.success ? undefined : refuse(c, 'invalid')),
    JSON_SCHEMA,
  );
}
