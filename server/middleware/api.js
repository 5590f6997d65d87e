import { pipeline } from 'node:stream/promises';
import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { listProblems } from '@cyclist-safety/shared/schemas/problems';
import { z } from 'zod';
import { urgently } from '../lib/context.js';
import { invalidInput, unauthorized } from '../lib/errors.js';
import { createBudget } from '../lib/rateLimit.js';
import { authenticate, readAccessToken } from '../services/sessions.js';
import { jsonReader, withLargeBody } from './bodies.js';
import { createRightOfWay } from './rightOfWay.js';

const bearerToken = (req) => /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];

async function admit(ctx, { access }, req) {
  if (access === 'public') return null;
  const token = bearerToken(req);
  if (!token && access === 'optional') return null;
  if (!token) throw unauthorized();
  const user = await authenticate(ctx, token);
  if (access === 'admin' && user.role !== 'admin')
    throw new ApiError(403, 'forbidden', 'Only an admin can do this');
  return user;
}

const compiledSchemas = new Map();

// At first use, because compiling them all would slow every start.
function compiled(schema) {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema);
}

function parse(schema, input) {
  if (!schema) return undefined;
  const { data, error } = compiled(schema).safeParse(input ?? {});
  if (error) throw invalidInput(listProblems(error));
  return data;
}

function bodyReader(ctx, { body: schema, bodyLimitBytes: limit }, parseBody) {
  if (parseBody) return (req) => withLargeBody(ctx, req, limit, (body) => parseBody(ctx, body));
  const readJson = jsonReader(limit);
  return (req, res) => readJson(req, res).then(() => parse(schema, req.body));
}

function languageOf(req, user) {
  const usual = user?.language ?? 'id';
  return req.acceptsLanguages(usual, usual === 'id' ? 'en' : 'id') || usual;
}

/** Mounts each handler behind the access rule, rate limit and schemas that the contract gives it. */
export function mountApi(app, root, handlers) {
  const giveWay = createRightOfWay();
  for (const { endpoint, run, isUrgent, checksSession, parseBody, writeReply } of handlers) {
    const ctx = isUrgent ? urgently(root) : root;
    const readBody = bodyReader(ctx, endpoint, parseBody);
    const spend = endpoint.rateLimit && createBudget(ctx.db, endpoint.rateLimit);

    app[endpoint.method.toLowerCase()](endpoint.path, async (req, res) => {
      if (!isUrgent) await giveWay();
      res.setHeader('Cache-Control', 'no-store');
      res.setHeader('X-Robots-Tag', 'noindex');
      const session = checksSession ? readAccessToken(ctx, bearerToken(req)) : null;
      const user = session ? null : await admit(ctx, endpoint, req);
      await spend?.(`${endpoint.id}:${user?.id ?? req.ip}`);
      const input = {
        user,
        session,
        params: parse(endpoint.params, req.params),
        query: parse(endpoint.query, req.query),
        body: endpoint.body && (await readBody(req, res)),
        language: languageOf(req, user),
        req,
        res,
      };
      const result = await run(ctx, input);
      // Parsed in production too, because this is what keeps a row's private columns out of the reply.
      const reply = endpoint.response && compiled(endpoint.response).parse(result);
      const pieces = writeReply?.(reply, input);
      if (pieces) await pipeline(pieces, res.type('json'));
      else if (endpoint.response) res.json(reply);
      else if (!endpoint.produces) res.status(204).end();
    });
  }
}
