import path from 'node:path';

import { bundleApi } from './bundle-api';

void bundleApi(path.join(__dirname, '../dist/api')).then(() => console.log('Built the API in dist/api.'));
