import { registerRootComponent } from 'expo';
import { Root } from '@/app/root';
import { apiAddress } from '@/device/api-address';

registerRootComponent(() => <Root apiUrl={apiAddress()} />);
