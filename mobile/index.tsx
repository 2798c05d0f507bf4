import { registerRootComponent } from 'expo';
import { Root } from '@/app/root';
import { getApiUrl } from '@/device/api-address';

registerRootComponent(() => <Root apiUrl={getApiUrl()} />);
