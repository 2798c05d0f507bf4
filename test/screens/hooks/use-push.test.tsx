import type { User } from '@relevo/domain/api/user';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { usePush } from '@/hooks/usePush';
import { openLink } from '@/navigation/links';
import { saveDeviceToken } from '@/services/notices.service';
import { queryClient } from '@/state/query-client';
import { useAccount, useSession } from '@/state/session';
import { useToast } from '@/state/toast';
import { createLocalPushGateway, LOCAL_PUSH_TOKEN_PREFIX } from '../../../dev/app/local-push-gateway';

jest.mock('@/services/notices.service');
jest.mock('@/navigation/links', () => ({ openLink: jest.fn() }));

function QueryWrapper({ children }: { children: ReactNode }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

const waitForRegistration = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

async function renderPushHook({ hasProfile = true } = {}) {
  const gateway = createLocalPushGateway();
  useAccount.setState({ user: { id: 'user-1', isOps: false, hasProfile } as User });
  useSession.setState({ token: 'session-1' });
  renderHook(() => usePush(gateway), { wrapper: QueryWrapper });
  await waitForRegistration();
  return gateway;
}

// An infinite gcTime schedules no timer that could keep Jest running.
queryClient.setQueryDefaults(['fixed'], { gcTime: Infinity });

beforeEach(() => {
  queryClient.clear();
  jest.clearAllMocks();
});

test("posts the gateway's token", async () => {
  await renderPushHook();
  expect(saveDeviceToken).toHaveBeenCalledWith({
    token: `${LOCAL_PUSH_TOKEN_PREFIX}user-1`,
    platform: expect.stringMatching(/^(ios|android)$/),
  });
});

test('does not register during Profile setup', async () => {
  await renderPushHook({ hasProfile: false });
  expect(saveDeviceToken).not.toHaveBeenCalled();
});

test('registers again for a new session', async () => {
  await renderPushHook();
  act(() => useSession.setState({ token: 'session-2' }));
  await waitForRegistration();
  expect(saveDeviceToken).toHaveBeenCalledTimes(2);
});

test("a message's toast opens its link", async () => {
  const gateway = await renderPushHook();
  gateway.fireMessage({ title: "You're booked", body: 'Cleaner', link: '/app/booking/b1' });
  useToast.getState().toast?.action?.onPress();
  expect(openLink).toHaveBeenCalledWith('/app/booking/b1');
});
