import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { readBundledLessons } from '../lessons/index.js';
import { notFound } from '../lib/errors.js';
import {
  countModules,
  deleteModule,
  findModules,
  findModuleTexts,
  lockModules,
  upsertBundledModule,
  upsertEditedModule,
} from '../repositories/modules.js';

// Phones keep all lessons of a language as one stored value.
const MAX_MODULES = 30;

/** Adds this release's lessons, and brings up to date those that no admin has edited. */
export const loadBundledModules = (ctx, lessons = readBundledLessons()) =>
  ctx.db.tx(async (db) => {
    await lockModules(db);
    for (const lesson of lessons) await upsertBundledModule(db, lesson);
  });

export const listModules = async (ctx, filter) => ({
  items: await findModules(ctx.db, filter),
  nextCursor: null,
});

export async function readModule({ db }, id, language) {
  const [lesson] = await findModuleTexts(db, id, language);
  if (!lesson) throw notFound('lesson');
  return lesson;
}

export const saveModule = (ctx, lesson) =>
  ctx.db.tx(async (db) => {
    await lockModules(db);
    if (!(await upsertEditedModule(db, lesson))) {
      throw new ApiError(409, 'edited_meanwhile', 'The lesson has changed since that revision');
    }
    if ((await countModules(db)) > MAX_MODULES) {
      throw new ApiError(409, 'too_many_lessons', `There can be at most ${MAX_MODULES} lessons`, {
        limit: MAX_MODULES,
      });
    }
    return readModule({ db }, lesson.id, lesson.language);
  });

export async function removeModule(ctx, id, language) {
  if ((await readModule(ctx, id, language)).isBundled) {
    throw new ApiError(
      409,
      'bundled_lesson',
      'A lesson that comes with the app can be edited but not deleted',
    );
  }
  await deleteModule(ctx.db, id);
}
