import { account } from './account/resource';
import { auth } from './auth/resource';
import type { Resource } from './context';
import { customExport } from './export/resource';
import { photos } from './photos/resource';
import { receipts } from './receipts/resource';
import { status } from './status/resource';
import { sync } from './sync/resource';

export const RESOURCES: readonly Resource[] = [status, auth, account, sync, customExport, photos, receipts];
