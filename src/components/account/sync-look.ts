import type { SyncStatus } from '@/services/sync/sync-status';
import type { GlyphName } from '@/theme/glyphs';
import type { Tone } from '@/theme/skins';

export const SYNC_LOOK: Record<SyncStatus['kind'], { icon: GlyphName; tone: Tone }> = {
  local: { icon: 'cellphone', tone: 'muted' },
  syncing: { icon: 'cloud-outline', tone: 'muted' },
  waiting: { icon: 'cloud-upload-outline', tone: 'muted' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  synced: { icon: 'cloud-check-outline', tone: 'success' },
  attention: { icon: 'alert-circle-outline', tone: 'danger' },
};
