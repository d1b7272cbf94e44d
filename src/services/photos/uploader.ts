import type { RecordStore } from '@/db/record-store';
import { backoffMs } from '@/lib/async/backoff';
import type { PictureFiles } from '@/platform/picture-store';

import { hasCode } from '../api/api-error';
import type { Api } from '../api/client';
import { fetchStoredPhotoIds, uploadPicture } from '../api/photo-calls';
import { diagnostics } from '../diagnostics';
import { FRESH_STARTS_NOTE } from '../sync/cursor';
import { dueUploads, queuedUploads, requeue } from './upload-queue';

export interface UploadOptions {
  store: RecordStore;
  files: PictureFiles;
  api: Api;
}

export interface Uploader {
  /** Tries again without waiting out a backoff. */
  wake(): void;
  /** Asks what the server holds, and queues every picture on this device that it lacks. */
  audit(): void;
  stop(): void;
}

async function queueWhatIsLacking({ store, files, api }: UploadOptions): Promise<void> {
  const held = await files.list(store.space, 'full');
  if (held.length === 0) return;
  const stored = new Set(await fetchStoredPhotoIds(api));
  await requeue(store, {
    queued: held.filter((id) => !stored.has(id)).map((id) => ({ id })),
    dropped: queuedUploads(store).flatMap(({ id }) => (stored.has(id) ? id : [])),
  });
}

async function send({ store, files, api }: UploadOptions, id: string): Promise<void> {
  try {
    const file = await files.formPart({ space: store.space, id, size: 'full' });
    if (file) await uploadPicture(api, id, file);
  } catch (error) {
    const isRefused = hasCode(error, 'unsupported-type', 'too-large');
    if (!api.defaults.signal?.aborted) void diagnostics.record('upload.failed', error);
    // It goes to the back, so that one picture cannot hold up the rest.
    await requeue(store, { queued: [{ id, refusal: isRefused ? error.message : undefined }] });
    if (isRefused) return;
    throw error;
  }
  await requeue(store, { dropped: [id] });
}

/** Uploads pictures one at a time, each as soon as its record has synced. It starts with an audit. */
export function startUploader(options: UploadOptions): Uploader {
  const { store, api } = options;
  const stopper = new AbortController();
  api.defaults.signal = stopper.signal;
  let auditsAsked = 0;
  let audited: string | undefined;
  let failures = 0;
  let isRunning = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // A fresh start means that the server was put back from a backup.
  const auditWanted = (): string => `${auditsAsked}/${store.note(FRESH_STARTS_NOTE)}`;

  async function step(): Promise<void> {
    const wanted = auditWanted();
    if (wanted !== audited) await queueWhatIsLacking(options);
    audited = wanted;
    const [next] = dueUploads(store);
    if (next) await send(options, next.id);
  }

  function hasWork(): boolean {
    return !stopper.signal.aborted && (auditWanted() !== audited || dueUploads(store).length > 0);
  }

  async function run(): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    clearTimeout(timer);
    try {
      while (hasWork()) await step();
      failures = 0;
    } catch {
      if (!stopper.signal.aborted) timer = setTimeout(run, backoffMs(++failures));
    }
    isRunning = false;
  }

  const unsubscribe = store.subscribe(() => failures === 0 && void run());
  void run();
  return {
    wake: () => void run(),
    audit() {
      auditsAsked++;
      void run();
    },
    stop() {
      stopper.abort();
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
