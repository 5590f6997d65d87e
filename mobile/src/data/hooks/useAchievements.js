import { ACHIEVEMENTS } from '@cyclist-safety/shared/constants/achievements';
import { contract } from '@cyclist-safety/shared/contract';
import { useSelector } from 'react-redux';
import { celebration } from '../writes/achievements.js';
import { useApiQuery } from './useApi.js';
import { usePendingWrites } from './usePendingWrites.js';

const BY_CODE = new Map(ACHIEVEMENTS.map((badge) => [badge.code, badge]));

/** The server's achievements with their catalogue entries. A newer server's further ones are left out. */
export const toBadges = (items = []) =>
  items.filter(({ code }) => BY_CODE.has(code)).map((item) => ({ ...BY_CODE.get(item.code), ...item }));

export function useAchievements() {
  const query = useApiQuery(contract.achievements.mine);
  return { query, badges: toBadges(query.data?.items) };
}

const selectIsOccupied = (state) => state.recording.status !== 'idle' || Boolean(state.sos.open);

/** The unlocks that await celebration. They wait while a ride or an SOS needs the rider's attention. */
export function useNewBadges() {
  const { badges } = useAchievements();
  const celebrated = usePendingWrites(celebration).flatMap(({ payload }) => payload.body.codes);
  const isOccupied = useSelector(selectIsOccupied);
  return isOccupied ? [] : badges.filter(({ code, isNew }) => isNew && !celebrated.includes(code));
}
