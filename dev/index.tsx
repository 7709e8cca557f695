import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { AppRoot } from '@/components/app/AppRoot';
import { createDeviceServices } from '@/services/device-services';
import { createPreviewServices } from './preview/preview-services';

const services = {
  ...createDeviceServices(),
  ...(Platform.OS === 'web' ? createPreviewServices() : {}),
};

registerRootComponent(() => <AppRoot services={services} />);
