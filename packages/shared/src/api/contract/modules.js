import { z } from 'zod';
import { idParams, language, page } from '../../schemas/common.js';
import { audience, lessonModule, moduleInput, quizAnswers, quizResult } from '../../schemas/modules.js';
import { defineDomain, endpoint } from '../define.js';

const inLanguage = z.object({ language: language.optional() });
const audienceFilter = z
  .string()
  .trim()
  .toLowerCase()
  .transform((text) => text || undefined)
  .pipe(audience.optional());

export const modules = defineDomain('modules', {
  list: endpoint('GET /modules', {
    summary: "Every lesson in full, in the reader's language. Those for `both` appear under either audience",
    query: inLanguage.extend({ audience: audienceFilter.optional() }),
    response: page(lessonModule),
  }),
  get: endpoint('GET /modules/:id', {
    summary: 'One lesson',
    params: idParams,
    query: inLanguage,
    response: lessonModule,
  }),
  answer: endpoint('POST /modules/:id/results', {
    summary: "Have a lesson's quiz scored and stored",
    params: idParams,
    body: quizAnswers,
    response: quizResult,
  }),
  bestResults: endpoint('GET /me/quiz-results', {
    summary: 'The best own result for each lesson',
    response: page(quizResult),
  }),
  save: endpoint('PUT /admin/modules/:id/:language', {
    summary: 'Add or change a lesson in one language. With `revision`, a change made since is a conflict',
    access: 'admin',
    params: idParams.extend({ language }),
    body: moduleInput.extend({ revision: z.int32().min(0).optional() }),
    bodyLimitBytes: 256 * 1024,
    response: lessonModule,
  }),
  remove: endpoint('DELETE /admin/modules/:id', {
    summary: 'Delete a lesson that an admin added, with its results',
    access: 'admin',
    params: idParams,
  }),
});
