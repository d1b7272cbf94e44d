import { router } from 'expo-router';
import type { ReactNode } from 'react';

import WaitingCount from '@/components/social/waiting-count';
import BackupAgePill from '@/components/transfer/backup-age-pill';
import Row from '@/components/ui/row';
import Screen from '@/components/ui/screen';
import Section from '@/components/ui/section';

import { type Destination, FURTHER } from './destinations';

const BADGES: Partial<Record<Destination['key'], ReactNode>> = {
  social: <WaitingCount />,
  transfer: <BackupAgePill />,
};

export default function MoreScreen(): ReactNode {
  return (
    <Screen title="More" testID="screen-more">
      {FURTHER.map(({ title, places }) => (
        <Section key={title} title={title} ruled foldable={false}>
          {places.map(({ key, label, does, href }) => (
            <Row
              key={key}
              icon={key}
              title={label}
              facts={does}
              badge={BADGES[key]}
              chevron
              onPress={() => router.navigate(href)}
              testID={`link-${key}`}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
