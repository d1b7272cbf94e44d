import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ROLES, SYSTEMS } from '@contract/vocabulary';

import { factionOptionsOf } from '@/components/collection/unit-options';
import FormChoice from '@/components/ui/form/form-choice';
import FormDialog from '@/components/ui/form/form-dialog';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import { optionsOf } from '@/components/ui/option';
import Text from '@/components/ui/text';
import { ROLE_LABELS } from '@/constants/labels';
import { factionById, rolesOf } from '@/lib/catalogue/factions';
import { type Entry, ownPick, type Picks } from '@/lib/imports/plan';
import { homeOf } from '@/lib/matching/find-faction';
import { counted } from '@/lib/text/counted';

const ownSchema = z.object({ factionId: z.string().min(1, 'Choose a faction'), role: z.enum(ROLES) });

export default function KeepOwnDialog({
  entries,
  onPicks,
  onClose,
}: {
  entries: readonly Entry[];
  onPicks: (picks: Picks) => void;
  onClose: () => void;
}): ReactNode {
  const isMany = entries.length > 1;
  const homeless = entries.find(({ faction }) => !faction);
  const { name, system, faction } = homeless ?? entries[0];
  const form = useZodForm(ownSchema, { factionId: faction ? homeOf(faction) : '', role: 'infantry' });
  const { control } = form;
  const chosen = factionById(useWatch({ control, name: 'factionId' }));

  async function keep(pick: z.infer<typeof ownSchema>): Promise<boolean> {
    onPicks(
      new Map(
        entries.map((entry) => [
          entry.key,
          isMany && entry.faction ? ownPick(entry.faction, pick.role) : pick,
        ]),
      ),
    );
    return true;
  }

  return (
    <FormDialog
      title="Keep as my own"
      form={form}
      submitLabel="Keep"
      onSubmit={keep}
      onClose={onClose}
      testID="dialog-keep-own"
    >
      <Text tone="muted">
        {isMany
          ? `${counted(entries.length, 'entry', 'entries')} become units of your own. You can link each to the catalogue later.`
          : `“${name}” becomes a unit of your own. You can link it to the catalogue later.`}
      </Text>
      {(!isMany || homeless) && (
        <FormChoice
          control={control}
          name="factionId"
          label="Faction"
          hint={isMany ? 'For the entries that name no faction we know.' : undefined}
          options={(system ? [system] : SYSTEMS).flatMap(factionOptionsOf)}
          testID="select-faction"
        />
      )}
      <FormChoice
        control={control}
        name="role"
        label="Role"
        options={optionsOf(rolesOf(chosen?.system ?? system ?? 'primary'), ROLE_LABELS)}
        testID="select-role"
      />
    </FormDialog>
  );
}
