import { sosCreation } from '../../data/writes/sos.js';
import { newId } from '../../lib/newId.js';
import { sosChanged } from '../../store/sos.js';

export function createSos(rider) {
  return {
    async raise(trigger) {
      const { lat = null, lng = null } = rider.locator?.lastFix() ?? {};
      const createdAt = new Date(rider.device.clock.now()).toISOString();
      const body = { id: newId(), trigger, lat, lng, createdAt };
      rider.store.dispatch(sosChanged({ open: { ...body, delivered: 'queued' } }));
      await rider.outbox.add(sosCreation, { body });
    },
  };
}
