import { seedSample } from '../../dev/samples';
import { syncHeadless } from './sign-in';

const [url, token, size] = process.argv.slice(2);

void syncHeadless(url, { token }, (store) => seedSample(store, Number(size)));
