import type { ReactNode } from 'react';

import { type Tier, TIER_NAMES, TIERS } from '@contract/tiers';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import { makeStyles } from '@/hooks/use-colours';
import { useLargeText } from '@/hooks/use-layout';
import { useTier } from '@/hooks/use-workspace';
import { Box } from '@/platform/elements/box';
import { HAIRLINE, ICON, SPACE } from '@/theme/tokens';

export interface TierRow {
  label: string;
  /** Words, or whether the tier has it. */
  valueFor(tier: Tier): string | boolean;
}

/** Three columns must fit on a line, so their few words grow only so far. */
const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.75 };

function Value({ value }: { value: string | boolean }): ReactNode {
  if (typeof value === 'string') {
    return (
      <Text variant="caption" {...ONE_LINE}>
        {value}
      </Text>
    );
  }
  return (
    <Box accessible role="img" aria-label={value ? 'Included' : 'Not included'}>
      <Icon
        name={value ? 'check' : 'minus'}
        size={value ? ICON.md : ICON.sm}
        tone={value ? 'success' : 'muted'}
      />
    </Box>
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
  const stacked = useLargeText();
  const subjectStyle = [styles.subject, stacked && styles.wholeLine];
  const cellStyle = [styles.cell, stacked && styles.third];
  return (
    <Box role="table" aria-label={label}>
      <Box role="row" style={styles.row}>
        <Box role="columnheader" style={subjectStyle}>
          <Text variant="label" tone="muted">
            {subject}
          </Text>
        </Box>
        {TIERS.map((tier) => (
          <Box key={tier} role="columnheader" style={[cellStyle, tier === own && styles.own]}>
            <Text variant="label" tone={tier === own ? 'accent' : 'muted'} {...ONE_LINE}>
              {TIER_NAMES[tier]}
            </Text>
          </Box>
        ))}
      </Box>
      {rows.map((row) => (
        <Box key={row.label} role="row" style={styles.row}>
          <Box role="rowheader" style={subjectStyle}>
            <Text>{row.label}</Text>
          </Box>
          {TIERS.map((tier) => (
            <Box key={tier} role="cell" style={[cellStyle, tier === own && styles.own]}>
              <Value value={row.valueFor(tier)} />
            </Box>
          ))}
        </Box>
      ))}
    </Box>
  );
}

const useStyles = makeStyles((colours) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: HAIRLINE, borderColor: colours.rule },
  subject: { flex: 1, paddingVertical: SPACE.sm, paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  cell: { width: '19%', alignItems: 'center', justifyContent: 'center' },
  wholeLine: { flexBasis: '100%' },
  third: { flexGrow: 1, paddingVertical: SPACE.sm },
  own: { backgroundColor: colours.tile },
}));
