import { definePart } from '@/data/part';

/** The gesture and animation libraries load apart, since they are large and most screens need not wait for them. */
export const gesturesPart = definePart(() => import('./gestures'));
