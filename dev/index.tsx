import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { AppRoot } from '@/components/app/AppRoot';
import { createDeviceServices } from '@/services/device-services';
import { registerBillingControls } from './billing-controls';
import { createFakeBilling } from './fakes/fake-billing';
import { applyPreviewFontScale } from './preview/preview-font-scale';
import { createPreviewServices } from './preview/preview-services';

const deviceServices = createDeviceServices();
const billing = createFakeBilling(deviceServices.storage);
registerBillingControls(billing);

const services = {
  ...deviceServices,
  billing,
  ...(Platform.OS === 'web' ? createPreviewServices() : {}),
};

if (Platform.OS === 'web') applyPreviewFontScale();

registerRootComponent(() => <AppRoot services={services} />);
