import { makeStyles } from '@/hooks/use-colours';
import { HAIRLINE, RADIUS, SPACE } from '@/theme/tokens';

/** Which part of a shared card a row of a virtual list draws. */
export type CardPosition = 'only' | 'first' | 'middle' | 'last';

export function positionIn(index: number, count: number): CardPosition {
  if (index === 0) return count === 1 ? 'only' : 'first';
  return index === count - 1 ? 'last' : 'middle';
}

export const useCardStyles = makeStyles((colours) => {
  const sides = {
    backgroundColor: colours.card,
    borderColor: colours.border,
    borderLeftWidth: HAIRLINE,
    borderRightWidth: HAIRLINE,
  };
  const top = {
    borderTopWidth: HAIRLINE,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  };
  const foot = {
    borderBottomWidth: HAIRLINE,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  };
  return {
    only: { ...sides, ...top, ...foot, overflow: 'hidden' },
    first: { ...sides, ...top, overflow: 'hidden' },
    middle: sides,
    last: { ...sides, ...foot, overflow: 'hidden' },
    padded: { padding: SPACE.md, gap: SPACE.md },
    rule: { height: HAIRLINE, marginHorizontal: SPACE.md, backgroundColor: colours.rule },
  };
});
