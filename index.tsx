import { registerRootComponent } from 'expo';
import { AppRoot } from '@/components/app/AppRoot';
import { createDeviceServices } from '@/services/device-services';

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
