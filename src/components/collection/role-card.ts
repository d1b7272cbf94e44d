import type { CardGroup } from '@/components/ui/card-list';
import { ROLE_LABELS } from '@/constants/labels';
import type { RoleGroup } from '@/lib/collection/grouping';
import type { ShownUnit } from '@/lib/collection/shown-unit';
import { countCopies } from '@/lib/collection/tally';
import { roleGlyph } from '@/theme/glyphs';

export function roleCard<U extends ShownUnit>({ role, units }: RoleGroup<U>): CardGroup<U> {
  return {
    key: role,
    title: ROLE_LABELS[role],
    icon: roleGlyph(role),
    count: countCopies(units),
    items: units,
  };
}
