import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';

import HeroCard from '@/components/ui/hero-card';
import Logo from '@/components/ui/logo';
import Row from '@/components/ui/row';
import Screen from '@/components/ui/screen';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';
import {
  CATALOGUE_CREDITS,
  COPYRIGHT_LINES,
  MIT_PERMISSION_NOTICE,
  TRADEMARK_NOTICE,
} from '@/constants/credits';
import { FAN_APP_NOTICE } from '@/constants/labels';
import { PRICE_DATES, RATES_DATE } from '@/data/rates';
import { dayLabel } from '@/lib/dates/labels';
import { joinFacts } from '@/lib/text/counted';
import { reportFailure } from '@/services/feedback';
import { SIZE } from '@/theme/tokens';

/** Its zero-width space lets a long name wrap between the owner and the repository. */
const BREAKING_SLASH = '/\u200B';

export default function AboutScreen(): ReactNode {
  const version = Constants.expoConfig?.version;
  return (
    <Screen title="About" back="/settings" testID="screen-about">
      <HeroCard
        title="Sprueborn"
        subtitle={version && `Version ${version}`}
        leading={<Logo size={SIZE.header} />}
      >
        <Text>{FAN_APP_NOTICE}</Text>
        <Text variant="caption" tone="muted">
          {TRADEMARK_NOTICE}
        </Text>
      </HeroCard>
      <Section title="Catalogue dates" icon="calendar" ruled>
        <Row title="List prices" facts={`${dayLabel(PRICE_DATES.from)} to ${dayLabel(PRICE_DATES.to)}`} />
        <Row title="Exchange rates" facts={dayLabel(RATES_DATE)} />
      </Section>
      <Text variant="title" level={2}>
        Credits
      </Text>
      {CATALOGUE_CREDITS.map(({ title, credits }) => (
        <Section key={title} title={title} count={credits.length} ruled>
          {credits.map(({ name, gives, url, licence }) => (
            <Row
              key={name}
              title={name.replace('/', BREAKING_SLASH)}
              facts={joinFacts(gives, licence)}
              chevron
              onPress={() => openBrowserAsync(url).catch(reportFailure)}
            />
          ))}
        </Section>
      ))}
      <Section title="Licences" icon="file-document-outline">
        <Text>The typefaces are Cinzel and Noto Sans, under the SIL Open Font License.</Text>
        <Text>{COPYRIGHT_LINES.join('\n')}</Text>
        <Text variant="caption" tone="muted">
          {MIT_PERMISSION_NOTICE}
        </Text>
      </Section>
    </Screen>
  );
}
