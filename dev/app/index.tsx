import { registerRootComponent } from 'expo';
import { Root } from '@/app/root';
import { getDevServerHost } from './dev-server-host';
import { createLocalPushGateway } from './local-push-gateway';

// The API runs on the computer that serves this bundle.
const apiUrl = `http://${getDevServerHost()}:${process.env.EXPO_PUBLIC_API_PORT}`;
const pushGateway = createLocalPushGateway();

// For the debugger console and browser tests.
Object.assign(globalThis, { firePushMessage: pushGateway.fireMessage });

registerRootComponent(() => <Root apiUrl={apiUrl} pushGateway={pushGateway} />);
