import type { ReactNode } from 'react';

import type { ArmyShare } from '@contract/api/shares.schema';
import type { Saved } from '@contract/records/table';

import TierPill from '@/components/plans/tier-pill';
import Button from '@/components/ui/button';
import Row from '@/components/ui/row';
import RowGroup from '@/components/ui/row-group';
import Section from '@/components/ui/section';
import SwitchRow from '@/components/ui/switch-row';
import Text from '@/components/ui/text';
import { useShare } from '@/hooks/use-social';
import { useSocialAction } from '@/hooks/use-social-action';
import { useFeature } from '@/hooks/use-workspace';
import { revokeShare, shareArmy } from '@/services/api/sharing-calls';
import { promptUpgrade, type Question } from '@/services/feedback';

import CodePlate from '../code-plate';
import Unfetched from '../unfetched';

const REVOKE: Question = {
  title: 'Revoke this code?',
  message: 'The code and its links stop working for good. Copies that people have made stay theirs.',
  confirmLabel: 'Revoke',
  destructive: true,
};

function ShareControls({ army, share }: { army: Saved<'army'>; share: ArmyShare }): ReactNode {
  const { act, busy } = useSocialAction();
  const mayPublish = useFeature('publicArmies');

  function shareWith(anyone: boolean): void {
    if (anyone && !mayPublish) promptUpgrade({ feature: 'publicArmies' });
    else void act((api) => shareArmy(api, army.id, { public: anyone }));
  }

  if (!share.shareCode) {
    return (
      <>
        <Text tone="muted">
          A code lets friends open this list, copy it and see their own gap. It shows no prices or storage
          places.
        </Text>
        <Button
          icon="share-variant-outline"
          label="Make a share code"
          busy={busy}
          onPress={() => shareWith(false)}
          testID="button-make-code"
        />
      </>
    );
  }

  return (
    <>
      <CodePlate
        code={share.shareCode}
        path={`shared/${share.shareCode}`}
        invitation={`See my army, ${army.name}, on Sprueborn.`}
        testID="text-share-code"
      />
      <RowGroup bleed>
        <SwitchRow
          title="Public"
          badge={!mayPublish && <TierPill feature="publicArmies" />}
          facts={
            share.public
              ? 'Anyone with the link can open it, with no account.'
              : 'Only your friends can open it.'
          }
          value={share.public}
          onChange={shareWith}
          testID="switch-public"
        />
        <Row
          title="Revoke this code"
          tone="danger"
          disabled={busy}
          onPress={() => act((api) => revokeShare(api, army.id), { question: REVOKE, done: 'Code revoked' })}
          testID="button-revoke"
        />
      </RowGroup>
    </>
  );
}

export default function ShareSection({ army }: { army: Saved<'army'> }): ReactNode {
  const share = useShare(army.id);
  return (
    <Section title="Share code" icon="share-variant-outline" foldable={false} testID="section-share">
      {share.data ? <ShareControls army={army} share={share.data} /> : <Unfetched query={share} />}
    </Section>
  );
}
