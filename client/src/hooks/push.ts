import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../core/toast';
import type { Push, PushMessage } from '../ports/push';
import { usePorts } from '../providers/ports';
import { notificationService } from '../services/notifications';
import { useIsOnline } from '../stores/connection';
import { useOpenNotification } from './notifications';

async function registerPhone(push: Push): Promise<void> {
  const deviceToken = await push.register();
  if (deviceToken) await notificationService.registerDevice({ body: { deviceToken } });
}

/** Opens the screen of a push message that was tapped, and shows one that arrives in the open app as a toast. */
export function usePushMessages(): void {
  const { push } = usePorts();
  const isOnline = useIsOnline();
  const open = useOpenNotification();

  useEffect(() => {
    // If this fails, news still reaches the list, and the next start or connection tries again.
    if (push && isOnline) registerPhone(push).catch(() => undefined);
  }, [push, isOnline]);

  const receive = useEffectEvent(({ notificationId, title, body, link, wasOpened }: PushMessage) => {
    if (wasOpened) open(notificationId, link);
    else showToast({ type: 'info', title, detail: body, onPress: () => open(notificationId, link) });
  });

  useEffect(() => push?.onMessage((message) => receive(message)), [push]);
}
