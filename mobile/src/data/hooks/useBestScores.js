import { contract } from '@cyclist-safety/shared/contract';
import { quizAttempt } from '../writes/modules.js';
import { useApiQuery } from './useApi.js';
import { usePendingWrites } from './usePendingWrites.js';

/** The rider's best `{score, total}` by lesson id, counting quizzes that are still unsent. */
export function useBestScores() {
  const stored = useApiQuery(contract.modules.bestResults, {}, { keep: true }).data?.items ?? [];
  const unsent = usePendingWrites(quizAttempt).map(({ payload }) => ({
    moduleId: payload.params.id,
    ...payload.expected,
  }));
  const worstFirst = [...stored, ...unsent].sort((a, b) => a.score / a.total - b.score / b.total);
  return new Map(worstFirst.map((result) => [result.moduleId, result]));
}
