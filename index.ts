import { startApp } from '@/start';
import { deviceServices } from '@/services/device-services';

startApp(deviceServices);
