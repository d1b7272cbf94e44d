import { fromBase64 } from '@exodus/bytes/base64.js';
import type { View } from 'react-native';
import type { Svg } from 'react-native-svg';

/** A drawing that is on screen, as a PNG at the screen's own resolution. `frame` is the view around it. */
export async function pngOf({ svg }: { svg: Svg | null; frame: View | null }): Promise<Uint8Array> {
  const base64 = svg && (await new Promise<string | undefined>((drawn) => svg.toDataURL(drawn)));
  if (!base64) throw new Error('The picture could not be made. Please try again.');
  return fromBase64(base64);
}
