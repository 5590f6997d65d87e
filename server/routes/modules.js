import { contract } from '@cyclist-safety/shared/contract';
import { listModules, readModule, removeModule, saveModule } from '../services/modules.js';
import { answerQuiz, listBestResults } from '../services/quizzes.js';
import { handle } from './handle.js';

const { modules } = contract;

export const modulesHandlers = [
  handle(modules.list, (ctx, { query, language }) => listModules(ctx, { language, ...query })),
  handle(modules.get, (ctx, { params, query, language }) =>
    readModule(ctx, params.id, query.language ?? language),
  ),
  handle(modules.answer, (ctx, { user, params, body, language }) =>
    answerQuiz(ctx, user, { ...body, moduleId: params.id, language }),
  ),
  handle(modules.bestResults, (ctx, { user }) => listBestResults(ctx, user)),
  handle(modules.save, (ctx, { params, body }) => saveModule(ctx, { ...params, ...body })),
  handle(modules.remove, (ctx, { params, language }) => removeModule(ctx, params.id, language)),
];
