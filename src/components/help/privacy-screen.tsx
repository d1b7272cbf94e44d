import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Screen from '@/components/ui/screen';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';
import policy from '@/data/privacy.json';
import { Box } from '@/platform/elements/box';
import { SPACE } from '@/theme/tokens';

/** A paragraph, or the points of a list. */
function Block({ block }: { block: string | string[] }): ReactNode {
  if (typeof block === 'string') return <Text>{block}</Text>;
  return (
    <Box role="list" style={styles.list}>
      {block.map((point) => (
        <Box key={point} role="listitem" style={styles.point}>
          <Text aria-hidden tone="accent">
            •
          </Text>
          <Text style={styles.words}>{point}</Text>
        </Box>
      ))}
    </Box>
  );
}

export default function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy" back="/" testID="screen-privacy">
      {policy.opening.map((paragraph) => (
        <Text key={paragraph} variant="lead" style={styles.opening}>
          {paragraph}
        </Text>
      ))}
      {policy.sections.map(({ title, blocks }) => (
        <Section key={title} title={title} foldable={false}>
          {blocks.map((block) => (
            <Block key={String(block)} block={block} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  opening: { padding: SPACE.xs },
  list: { gap: SPACE.sm },
  point: { flexDirection: 'row', gap: SPACE.sm },
  words: { flex: 1 },
});
