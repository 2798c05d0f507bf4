import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import type { PushGateway } from '@/device/push-gateway';
import { openLink } from '@/navigation/links';
import { saveDeviceToken } from '@/services/notices.service';
import { refreshTopics } from '@/state/query-client';
import { useSession } from '@/state/session';
import { showToast } from '@/state/toast';
import { useMe } from './useMe';
import { useStage } from './useStage';
import { useText } from './useText';

async function registerDevice(gateway: PushGateway, userId: string): Promise<string> {
  const token = await gateway.register(userId);
  await saveDeviceToken({ token, platform: Platform.OS });
  return token;
}

/** Registers the device with `gateway`, and shows each incoming message as a toast that opens its screen. */
export function usePush(gateway: PushGateway | undefined): void {
  const { t } = useText();
  const { id: userId } = useMe();
  // The server deletes a device token with its session, so each new session registers again.
  const sessionToken = useSession((session) => session.token);
  // Notices link to worker screens, and a gateway's permission prompt must not interrupt Profile setup.
  const isWorkerStage = useStage() === 'worker';

  // A query rather than an effect, so that a failed registration is retried on reconnect and on app focus.
  useQuery({
    queryKey: ['fixed', 'device-token', sessionToken],
    queryFn: gateway && isWorkerStage ? () => registerDevice(gateway, userId) : skipToken,
    staleTime: Infinity,
  });

  useEffect(() => {
    if (!isWorkerStage) return undefined;
    return gateway?.onMessage(({ title, link }) => {
      void refreshTopics('notices', 'me');
      showToast(title, 'info', { label: t('notices.open'), onPress: () => openLink(link) });
    });
  }, [gateway, isWorkerStage, t]);
}
