import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { finished, PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { createBrotliDecompress, createUnzip } from 'node:zlib';
import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import express from 'express';
import { bodyTooLarge } from '../lib/errors.js';
import { readWithin } from '../lib/readWithin.js';
import { inboxOf } from '../media/uploads.js';

const LARGEST_IN_MEMORY_BYTES = 128 * 1024;

const DECODERS = new Map([
  ['identity', () => new PassThrough()],
  ['gzip', createUnzip],
  ['deflate', createUnzip],
  ['br', createBrotliDecompress],
]);

/** Gives `read(req, res)`, which sets `req.body`. */
export function jsonReader(limitBytes) {
  // Any content type is read as JSON: bearer tokens leave no room for cross-site forms.
  const readJson = promisify(express.json({ limit: limitBytes, type: () => true }));
  const refusal = () => bodyTooLarge(limitBytes);
  return (req, res) => readWithin(req, limitBytes, refusal, () => readJson(req, res));
}

function refuseUnreadable(error) {
  const isOurDisk = Boolean(error.syscall);
  if (isOurDisk || error instanceof ApiError) throw error;
  throw new ApiError(400, 'bad_request', 'The body is cut short or badly compressed');
}

async function* decode(req, encoding, limitBytes) {
  if (!DECODERS.has(encoding)) throw new ApiError(415, 'bad_request', 'Compress with gzip, deflate or br');
  const decoder = DECODERS.get(encoding)();
  finished(req, (error) => error && decoder.destroy(error));
  let size = 0;
  try {
    for await (const chunk of req.pipe(decoder)) {
      size += chunk.length;
      if (size > limitBytes) throw bodyTooLarge(limitBytes);
      yield chunk;
    }
  } finally {
    // Many clients read no refusal until they have sent everything.
    req.unpipe().resume();
  }
}

/**
 * Receives a body and runs `work({bytes})` on a small one, or `work({file})` on one that may be large, so that
 * senders who are slow or waiting cost no memory. The file is then deleted.
 */
export async function withLargeBody(ctx, req, limitBytes, work) {
  const size = req.headers['content-length'];
  const encoding = req.headers['content-encoding']?.toLowerCase() || 'identity';
  if (size > limitBytes) throw bodyTooLarge(limitBytes);
  if (size <= LARGEST_IN_MEMORY_BYTES && encoding === 'identity') {
    return work({ bytes: await buffer(req).catch(refuseUnreadable) });
  }
  const file = path.join(inboxOf(ctx).directory, randomUUID());
  try {
    await writeFile(file, decode(req, encoding, limitBytes)).catch(refuseUnreadable);
    return await work({ file });
  } finally {
    await rm(file, { force: true });
  }
}
