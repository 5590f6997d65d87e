import { z } from 'zod';
import { id } from '../../schemas/common.js';
import { defineDomain, endpoint } from '../define.js';

const params = z.object({ userId: id });

export const follows = defineDomain('follows', {
  follow: endpoint('PUT /follows/:userId', { summary: 'Follow a rider', params }),
  unfollow: endpoint('DELETE /follows/:userId', { summary: 'Stop following a rider', params }),
  removeFollower: endpoint('DELETE /followers/:userId', { summary: 'Remove a follower', params }),
  block: endpoint('PUT /blocks/:userId', { summary: 'Block a rider, which ends follows both ways', params }),
  unblock: endpoint('DELETE /blocks/:userId', { summary: 'Unblock a rider', params }),
});
