import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { type OwnPost, type PostChoice, postChoiceSchema } from '@contract/api/showcase.schema';

import Button from '@/components/ui/button';
import FormChoice from '@/components/ui/form/form-choice';
import FormDialog from '@/components/ui/form/form-dialog';
import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import { useSocialAction } from '@/hooks/use-social-action';
import type { Api } from '@/services/api/client';
import { showUnit, takeUnitDown } from '@/services/api/showcase-calls';

import { AUDIENCE_OPTIONS } from './options';

export default function PostDialog({
  unitId,
  post,
  onClose,
}: {
  unitId: string;
  post: OwnPost;
  onClose: () => void;
}): ReactNode {
  const { act } = useSocialAction();
  const { audience, caption } = post;
  const current: PostChoice = { audience: audience ?? 'friends', caption };
  const form = useZodForm(postChoiceSchema, current);
  const { dirtyFields } = useFormState({ control: form.control });

  function show(typed: PostChoice): Promise<boolean> {
    // What the form left alone may have been changed on another device since it opened.
    const choice: PostChoice = {
      audience: (dirtyFields.audience ? typed : current).audience,
      caption: (dirtyFields.caption ? typed : current).caption,
    };
    return act((api) => showUnit(api, unitId, choice), { done: 'It is in the showcase' });
  }

  async function takeDown(shown: PostChoice): Promise<void> {
    const undo = (api: Api): Promise<void> => showUnit(api, unitId, shown);
    if (await act((api) => takeUnitDown(api, unitId), { done: 'Taken out of the showcase', undo })) onClose();
  }

  return (
    <FormDialog
      title="Show in showcase"
      submitLabel={audience ? 'Save' : 'Show'}
      form={form}
      onSubmit={show}
      onClose={onClose}
      secondary={
        audience && (
          <Button
            kind="text"
            destructive
            label="Take down"
            onPress={() => takeDown({ audience, caption })}
            testID="button-take-down"
          />
        )
      }
      testID="dialog-post"
    >
      <FormChoice
        control={form.control}
        name="audience"
        label="Who sees it"
        hint="They see your name, the unit’s name and its showcase photos. Location tags are removed, but check what the background shows."
        options={AUDIENCE_OPTIONS}
        chips
      />
      <FormText
        control={form.control}
        name="caption"
        label="Caption"
        placeholder="Optional"
        testID="input-caption"
      />
    </FormDialog>
  );
}
