import { type ReactNode, useState } from 'react';

import { longTextSchema } from '@contract/records/field-schemas';

import LiveField from '@/components/ui/form/live-field';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';

import UnlockButton from './unlock-button';

/** A record's free text, which unlocks for editing and saves as it is typed. */
export default function TextSection({
  title,
  text,
  prompt,
  onSave,
}: {
  title: string;
  text: string;
  /** Says what belongs here while there is nothing. */
  prompt: string;
  onSave: (text: string) => Promise<object | undefined>;
}): ReactNode {
  const [unlocked, setUnlocked] = useState(false);
  return (
    <Section
      title={title}
      icon="file-document-outline"
      foldable={false}
      action={<UnlockButton subject="text" unlocked={unlocked} onChange={setUnlocked} />}
    >
      {unlocked ? (
        <LiveField
          label={title}
          hideLabel
          multiline
          autoFocus
          placeholder={prompt}
          value={text}
          schema={longTextSchema}
          onSave={onSave}
        />
      ) : (
        <Text tone={text ? 'text' : 'muted'} selectable>
          {text || prompt}
        </Text>
      )}
    </Section>
  );
}
