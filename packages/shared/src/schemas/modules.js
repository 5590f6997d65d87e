import { z } from 'zod';
import { id, language, line, omissible, paragraphs, timestamp } from './common.js';
import { problem } from './problems.js';

export const QUIZ_LIMITS = { questions: 15, fewestOptions: 2, options: 5 };

export const audience = z.enum(['cyclist', 'motorcyclist', 'both']);

const questionInput = z
  .object({
    q: line(200).min(1),
    options: z.array(line(150).min(1)).min(QUIZ_LIMITS.fewestOptions).max(QUIZ_LIMITS.options),
    answerIdx: z.int(),
    why: line(300).default(''),
  })
  .refine(({ options, answerIdx }) => answerIdx in options, {
    path: ['answerIdx'],
    ...problem('noRightAnswer', 'Must be the position of one of the options, from 0'),
  });

export const moduleInput = z.object({
  title: line(100).min(1),
  audience,
  body: paragraphs(20_000).min(1),
  quiz: z.array(questionInput).min(1).max(QUIZ_LIMITS.questions),
});

export const lessonModule = z.object({
  id,
  topic: z.string(),
  audience,
  language,
  title: z.string(),
  body: z.string(),
  quiz: z.array(
    z.object({ q: z.string(), options: z.array(z.string()), answerIdx: z.int(), why: z.string() }),
  ),
  quizVersion: z.string(),
  revision: z.int(),
  isBundled: z.boolean(),
});

export const quizAnswers = z.object({
  id: omissible(id),
  answers: z.array(z.int().min(0)).max(QUIZ_LIMITS.questions),
  /** Answers sent late are scored only against the quiz that was read. */
  quizVersion: z.hex().max(64).optional(),
});

/** `score` is the number of right answers, out of `total`. */
export const quizResult = z.object({
  id,
  userId: id,
  moduleId: id,
  score: z.int(),
  total: z.int(),
  takenAt: timestamp,
});
