import { bundleServer } from './bundle-server';

await bundleServer(['server/src/main.ts'], 'server/dist');
