import { statSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { MAX_UPLOAD_BYTES } from '@cyclist-safety/shared/constants/media';
import { HOUR_MS } from '@cyclist-safety/shared/constants/time';
import { id } from '@cyclist-safety/shared/schemas/common';
import multer from 'multer';
import { perServer } from '../lib/context.js';
import { invalidField } from '../lib/errors.js';
import { readWithin } from '../lib/readWithin.js';

const FORM_OVERHEAD_BYTES = 64 * 1024;

// Failing the parser is what makes multer delete the file of a form that was refused before its end.
function streamHandler(req, parser) {
  req.pipe(parser);
  req.res.once('close', () => parser.destroy(new Error('The request has been answered')));
}

// Uploads go to disk as they arrive, so that many slow senders cost no memory.
export const inboxOf = perServer(({ config }) => {
  const directory = path.join(config.dataDir, 'uploads');
  const limits = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024, fieldNestingDepth: 0 };
  return {
    directory,
    readForm: promisify(multer({ dest: directory, limits, streamHandler }).single('file')),
  };
});

const tooLarge = () => new ApiError(413, 'too_large', `A photo may be at most ${MAX_UPLOAD_BYTES} bytes`);
const notAForm = () =>
  invalidField('file', 'required', 'Send one photo as the multipart/form-data field "file"');

function refuseForm(error) {
  const isOurDisk = Boolean(error.syscall);
  if (isOurDisk) throw error;
  throw error.code === 'LIMIT_FILE_SIZE' ? tooLarge() : notAForm();
}

/** Receives a request's photo and runs `work({file, id})`. The file, metadata and all, is then deleted. */
export async function withUpload(ctx, { req, res }, work) {
  const readForm = () => inboxOf(ctx).readForm(req, res).catch(refuseForm);
  await readWithin(req, MAX_UPLOAD_BYTES + FORM_OVERHEAD_BYTES, tooLarge, readForm);
  if (!req.file) throw notAForm();
  try {
    const given = id.optional().safeParse(req.body.id);
    if (given.error) throw invalidField('id', 'invalid', given.error.issues[0].message);
    return await work({ file: req.file.path, id: given.data });
  } finally {
    await rm(req.file.path, { force: true });
  }
}

/** Deletes what a server left behind when it was killed during an upload. */
export async function sweepInbox(ctx) {
  const { directory } = inboxOf(ctx);
  for (const name of await readdir(directory)) {
    const file = path.join(directory, name);
    const found = statSync(file, { throwIfNoEntry: false });
    // Files are stamped with the system's time, not the server's clock.
    if (found?.mtimeMs < Date.now() - HOUR_MS) await rm(file, { force: true });
  }
}
