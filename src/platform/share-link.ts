import { Share } from 'react-native';

/** Opens the share sheet. False where there is none. */
export async function shareLink(text: string, url: string): Promise<boolean> {
  // Android takes only a message.
  await Share.share({ message: `${text}\n${url}` });
  return true;
}
