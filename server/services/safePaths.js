import { BUS_GAP, publish } from '../db/bus.js';
import { inTransaction, perServer } from '../lib/context.js';
import { listSafePaths } from '../repositories/hazards.js';

const CHANGED = 'safe_paths';

// Every tap of a drawing plans with them, and only an admin's decision changes them.
const copyOf = perServer((ctx) => {
  let loading = null;
  const forget = () => (loading = null);
  for (const topic of [CHANGED, BUS_GAP]) ctx.onClose(ctx.bus.subscribe(topic, forget));
  return {
    forget,
    read() {
      if (!loading) {
        loading = listSafePaths(ctx.db);
        loading.catch(forget);
      }
      return loading;
    },
  };
});

/** The approved safe paths, as `{id, geoJson}`, that touch a box. */
export async function safePathsIn(ctx, [west, south, east, north]) {
  return (await copyOf(ctx).read())
    .filter((path) => path.west <= east && path.east >= west && path.south <= north && path.north >= south)
    .map(({ id, geoJson }) => ({ id, geoJson }));
}

/** Runs `decide`, which resolves to a hazard, in one transaction. Every server then plans by the outcome. */
export async function withSafePathsRenewed(ctx, decide) {
  const hazard = await inTransaction(ctx, async (ctx) => {
    const decided = await decide(ctx);
    if (decided.type === 'safe_path') await publish(ctx.db, CHANGED);
    return decided;
  });
  // The bus may deliver later than the reply.
  if (hazard.type === 'safe_path') copyOf(ctx).forget();
  return hazard;
}
