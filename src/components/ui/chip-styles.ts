import { makeStyles } from '@/hooks/use-colours';
import { HAIRLINE, RADIUS, SIZE, SPACE } from '@/theme/tokens';

/** A chip is drawn smaller than the target around it. */
export const useChipStyles = makeStyles((colours) => ({
  target: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs + SPACE.hair,
    minHeight: SIZE.chip,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
    borderWidth: HAIRLINE,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: colours.accent, backgroundColor: colours.wash },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
}));
