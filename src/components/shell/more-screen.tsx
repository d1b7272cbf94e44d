import { router } from 'expo-router';
import type { ReactNode } from 'react';

import BackupAgePill from '@/components/transfer/backup-age-pill';
import Row from '@/components/ui/row';
import Screen from '@/components/ui/screen';
import Section from '@/components/ui/section';

import { FURTHER } from './destinations';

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
              badge={key === 'transfer' && <BackupAgePill />}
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
