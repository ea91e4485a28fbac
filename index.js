import { createDeviceAdapters } from './src/adapters/device/createDeviceAdapters';
import { registerApp } from './src/root';

registerApp(createDeviceAdapters());
