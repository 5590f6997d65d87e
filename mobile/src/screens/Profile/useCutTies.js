import { useTranslation } from 'react-i18next';
import { ask } from '../../components/index.js';
import { nameOf } from '../../components/social/RiderRow.js';
import { useFollowChange } from '../../data/hooks/useFollows.js';
import { block, followerRemoval } from '../../data/writes/follows.js';

/** The changes that the rider cannot undo alone, each behind a question. */
export function useCutTies() {
  const { t } = useTranslation();
  const change = useFollowChange();
  const afterAsking = (write, subject) => async (person) => {
    const isSure = await ask({
      title: t(`social.${subject}.question`, { name: nameOf(person) }),
      message: t(`social.${subject}.effect`),
      yes: t(`social.${subject}.action`),
      danger: true,
    });
    if (isSure) await change(write, person);
    return isSure;
  };
  return {
    block: afterAsking(block, 'block'),
    removeFollower: afterAsking(followerRemoval, 'removeFollower'),
  };
}
