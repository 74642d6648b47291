import 'react-native-get-random-values';
import { getReactNativePersistence } from 'firebase/auth';
import { Alert, AppRegistry } from 'react-native';

import { createBucketMediaStore } from '@/api/mediaStore';
import { App } from '@/app/App';
import { createMapboxImagery } from '@/config/satelliteImagery';
import type { AppDependencies } from '@/hooks/useDependencies';
import { createNativeDevice } from '@/platform/native/createNativeDevice';

import { name as appName } from '../../app.json';
import { readDevAddresses } from '../addresses';
import { createEmulatorBackend, createSampleImagery } from '../createEmulatorBackend';
import { watchMail } from '../watchMail';

const addresses = readDevAddresses();
const mapboxAccessToken = process.env.MAPBOX_ACCESS_TOKEN;
const device = createNativeDevice({ captureError: error => console.error(error) });
const backend = createEmulatorBackend(addresses, getReactNativePersistence(device.storage));
const dependencies: AppDependencies = {
  backend,
  device,
  mediaStore: createBucketMediaStore(backend, device.files),
  satelliteImagery: mapboxAccessToken
    ? createMapboxImagery(mapboxAccessToken)
    : createSampleImagery(addresses),
};

watchMail(addresses.servicesUrl, ({ to, subject }) => Alert.alert(`Mail to ${to}`, subject));

AppRegistry.registerComponent(appName, () => () => <App dependencies={dependencies} />);
