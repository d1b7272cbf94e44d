import { account } from './account/resource';
import { auth } from './auth/resource';
import { borrow } from './borrow/resource';
import type { Resource } from './context';
import { customExport } from './export/resource';
import { feed } from './feed/resource';
import { friends } from './friends/resource';
import { limits } from './limits/resource';
import { photos } from './photos/resource';
import { receipts } from './receipts/resource';
import { shares } from './shares/resource';
import { showcase } from './showcase/resource';
import { shown } from './shown/resource';
import { status } from './status/resource';
import { sync } from './sync/resource';

/** Their hooks run in this order, and `feed` reads what `shown` has written. */
export const RESOURCES: readonly Resource[] = [
  status,
  auth,
  account,
  sync,
  customExport,
  photos,
  receipts,
  friends,
  shown,
  feed,
  shares,
  borrow,
  showcase,
  limits,
];
