import type { Push } from '@eightcount/client/src/ports/push';
import { serviceOf } from '@eightcount/client/src/services/api';
import { vendorRoutes } from './routes';

const vendor = serviceOf(vendorRoutes);

/** Collects what the dev server's fake recorded for this device, and fires the local handler. */
export function createFakePush(pollMs = 3000): Push {
  const deviceToken = `fake-device-${Math.random().toString(36).slice(2)}`;
  const delivered = new Set<string>();

  return {
    register: async () => deviceToken,
    onMessage(handler) {
      const timer = setInterval(async () => {
        for (const message of await vendor.pushMessages({ query: { deviceToken } }).catch(() => [])) {
          if (!delivered.has(message.notificationId)) handler({ ...message, wasOpened: false });
          delivered.add(message.notificationId);
        }
      }, pollMs);
      return () => clearInterval(timer);
    },
  };
}
