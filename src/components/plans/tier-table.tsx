import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tier, TIER_NAMES, TIERS } from '@contract/tiers';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import { makeStyles } from '@/hooks/use-colours';
import { useTier } from '@/hooks/use-workspace';
import { HAIRLINE, ICON, SPACE } from '@/theme/tokens';

export interface TierRow {
  label: string;
  /** Words, or whether the tier has it. */
  valueFor(tier: Tier): string | boolean;
}

/** Three columns must fit beside the labels, so their few words shrink rather than break. */
const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true };

function Value({ value }: { value: string | boolean }): ReactNode {
  if (typeof value === 'string') {
    return (
      <Text variant="caption" {...ONE_LINE}>
        {value}
      </Text>
    );
  }
  return (
    <View accessible role="img" aria-label={value ? 'Included' : 'Not included'}>
      <Icon
        name={value ? 'check' : 'minus'}
        size={value ? ICON.md : ICON.sm}
        tone={value ? 'success' : 'muted'}
      />
    </View>
  );
}

/** A column for each tier, with the user's own tinted. */
export default function TierTable({
  label,
  subject,
  rows,
}: {
  label: string;
  subject: string;
  rows: TierRow[];
}): ReactNode {
  const styles = useStyles();
  const own = useTier();
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={styles.row}>
        <View role="columnheader" style={styles.subject}>
          <Text variant="label" tone="muted">
            {subject}
          </Text>
        </View>
        {TIERS.map((tier) => (
          <View key={tier} role="columnheader" style={[styles.cell, tier === own && styles.own]}>
            <Text variant="label" tone={tier === own ? 'accent' : 'muted'} {...ONE_LINE}>
              {TIER_NAMES[tier]}
            </Text>
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <View key={row.label} role="row" style={styles.row}>
          <View role="rowheader" style={styles.subject}>
            <Text>{row.label}</Text>
          </View>
          {TIERS.map((tier) => (
            <View key={tier} role="cell" style={[styles.cell, tier === own && styles.own]}>
              <Value value={row.valueFor(tier)} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  row: { flexDirection: 'row', borderTopWidth: HAIRLINE, borderColor: colours.rule },
  subject: { flex: 1, paddingVertical: SPACE.sm, paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  cell: { width: '19%', alignItems: 'center', justifyContent: 'center' },
  own: { backgroundColor: colours.tile },
}));
