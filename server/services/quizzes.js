import { randomUUID } from 'node:crypto';
import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { scoreQuiz } from '@cyclist-safety/shared/calc/quiz';
import { inTransaction } from '../lib/context.js';
import { idTaken, invalidField, notFound } from '../lib/errors.js';
import { findModuleTexts } from '../repositories/modules.js';
import { findBestResults, findOrInsertResult, findResult } from '../repositories/quizResults.js';
import { awardAchievements } from './achievements.js';

async function findQuiz(db, { moduleId, language, quizVersion }) {
  const texts = await findModuleTexts(db, moduleId, language);
  if (texts.length === 0) throw notFound('lesson');
  const text = quizVersion ? texts.find((each) => each.quizVersion === quizVersion) : texts[0];
  if (!text) throw new ApiError(409, 'quiz_changed', 'The quiz has changed since it was read; take it again');
  return text.quiz;
}

async function addResult({ db, clock }, user, { id, answers, ...which }) {
  const quiz = await findQuiz(db, which);
  if (answers.length !== quiz.length || quiz.some(({ options }, index) => answers[index] >= options.length)) {
    throw invalidField(
      'answers',
      'invalid',
      `Give the position of one option for each of the ${quiz.length} questions`,
    );
  }
  return findOrInsertResult(db, {
    id,
    userId: user.id,
    moduleId: which.moduleId,
    ...scoreQuiz(quiz, answers),
    now: clock.iso(),
  });
}

export const answerQuiz = (ctx, user, { id = randomUUID(), ...attempt }) =>
  inTransaction(ctx, async (ctx) => {
    const result = (await findResult(ctx.db, id)) ?? (await addResult(ctx, user, { id, ...attempt }));
    if (result.userId !== user.id) throw idTaken();
    await awardAchievements(ctx, user.id);
    return result;
  });

export const listBestResults = async (ctx, user) => ({
  items: await findBestResults(ctx.db, user.id),
  nextCursor: null,
});
