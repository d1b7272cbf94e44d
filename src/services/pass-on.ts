import { setStringAsync } from 'expo-clipboard';

import { shareLink } from '@/platform/share-link';

import { notify, reportFailure } from './feedback';

export function copyText(text: string, noun: string): void {
  setStringAsync(text).then(
    (copied) =>
      notify(copied ? `${noun} copied` : `Copying was refused. Here it is: ${text}`, { failure: !copied }),
    reportFailure,
  );
}

/** Copies the link where there is no share sheet. */
export function sendLink(message: string, url: string): void {
  shareLink(message, url).then((shared) => shared || copyText(url, 'Link'), reportFailure);
}
