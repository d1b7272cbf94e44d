// First, because the router reads the page's address as it loads.
import './entry/choices';

import { startApp } from '@/start';

import DevMenu from './entry/dev-menu';
import { devServices } from './entry/dev-services';

startApp(devServices, DevMenu);
