import type { PushGateway } from '@/device/push-gateway';

export function usePush(_gateway: PushGateway | undefined): void {}
