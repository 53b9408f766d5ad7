import { registerApp } from './src/registerApp';
import { deviceServices } from './src/services/deviceServices';

registerApp(deviceServices);
