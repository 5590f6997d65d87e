import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { testMessage } from '@cyclist-safety/shared/text/sosMessage';
import { spendOrRefuse } from '../lib/rateLimit.js';
import { findContact } from '../repositories/contacts.js';
import { recordRehearsal } from '../repositories/sos.js';
import { awardAchievements } from './achievements.js';
import { addressesOf } from './pushGateway.js';
import { handOver } from './sosDelivery.js';

const TEST_BUDGET = { count: 3, perSec: 24 * 3600 };

/** Sent at once and never retried, because the rider is waiting to learn whether it works. */
export async function sendTestMessage(ctx, user) {
  const contact = await findContact(ctx.db, user.id);
  if (!contact) throw new ApiError(409, 'no_contact', 'Save an emergency contact first');
  await spendOrRefuse(ctx.db, `sosTest:${user.id}`, TEST_BUDGET);

  const message = testMessage({ name: user.displayName, language: user.language });
  const recipients = await Promise.all(
    addressesOf(contact).map(async (to) => {
      const status = await handOver(ctx, to, message).catch((err) => {
        ctx.log.error({ err, channel: to.channel }, 'A test message could not be sent');
        return 'failed';
      });
      return { ...to, status };
    }),
  );
  await recordRehearsal(ctx.db, user.id, ctx.clock.iso());
  await awardAchievements(ctx, user.id);
  return { recipients };
}
