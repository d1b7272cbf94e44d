import { type ComponentProps, type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import type { z } from 'zod';

import { formatCode, linkedCode, readCode } from '@contract/api/codes';

import Viewfinder, { type ScanTarget } from '@/components/add/viewfinder';
import Button from '@/components/ui/button';
import FormDialog from '@/components/ui/form/form-dialog';
import FormText from '@/components/ui/form/form-text';
import { useZodForm } from '@/components/ui/form/use-zod-form';
import Notice from '@/components/ui/notice';
import PermissionNotice from '@/components/ui/permission-notice';
import { useCameraAccess } from '@/hooks/use-camera-access';
import { hasCode } from '@/services/api/api-error';
import { describeFailure, reportFailure } from '@/services/feedback';

const QR_CODES: ScanTarget = {
  settings: { barcodeTypes: ['qr'] },
  read: (text) => text,
  hint: 'Point at the QR code',
  square: true,
};

function Scanner({ onCode }: { onCode: (code: string) => void }): ReactNode {
  const [access, setAccess] = useCameraAccess();
  const [sawOther, setSawOther] = useState(false);
  if (access === 'refused') {
    return (
      <PermissionNotice
        permission="Camera"
        message="Scanning needs the camera. Allow it, or type the code."
      />
    );
  }
  if (access === 'failed')
    return <Notice tone="warning" message="The camera could not start. Type the code instead." />;
  return (
    <>
      {sawOther && <Notice tone="warning" message="That QR code is not from Sprueborn." />}
      <Viewfinder
        target={QR_CODES}
        ready={access === 'ready'}
        onCode={(text) => (linkedCode(text) ? onCode(readCode(text)) : setSawOther(true))}
        onFailure={() => setAccess('failed')}
      />
    </>
  );
}

/** Takes a friend or share code that is typed, pasted or scanned. */
export default function CodeDialog({
  label,
  schema,
  onCode,
  ...dialog
}: Pick<ComponentProps<typeof FormDialog>, 'title' | 'submitLabel' | 'onClose' | 'testID'> & {
  label: string;
  schema: z.ZodType<{ code: string }, { code: string }>;
  /** If it rejects, the reason shows beside the field. */
  onCode: (code: string) => Promise<unknown>;
}): ReactNode {
  const form = useZodForm(schema, { code: '' });
  const { submitCount } = useFormState({ control: form.control });
  // Submitting ends a scan, so that the field is there to show what is wrong.
  const [scanSince, setScanSince] = useState<number>();
  const [wasScanned, setWasScanned] = useState(false);
  const scanning = scanSince === submitCount;

  function refuse(error: unknown): false {
    if (hasCode(error, 'limit')) reportFailure(error);
    form.setError('code', { message: describeFailure(error) });
    return false;
  }

  function takeScan(code: string): void {
    setScanSince(undefined);
    setWasScanned(true);
    form.setValue('code', formatCode(code), { shouldValidate: true });
  }

  return (
    <FormDialog form={form} onSubmit={({ code }) => onCode(code).then(() => true, refuse)} {...dialog}>
      {scanning ? (
        <Scanner onCode={takeScan} />
      ) : (
        <FormText
          control={form.control}
          name="code"
          label={label}
          hint="Type it in any case, or paste its link."
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={!wasScanned}
          testID="input-code"
        />
      )}
      <Button
        kind="outlined"
        icon={scanning ? 'pencil-outline' : 'qrcode'}
        label={scanning ? 'Type it instead' : 'Scan a QR code'}
        onPress={() => setScanSince(scanning ? undefined : submitCount)}
        testID="button-scan-code"
      />
    </FormDialog>
  );
}
