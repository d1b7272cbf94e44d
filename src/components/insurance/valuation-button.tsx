import { type ReactNode, useState } from 'react';

import Dialog from '@/components/ui/dialog';
import Fab from '@/components/ui/fab';
import ProgressBar from '@/components/ui/progress-bar';
import Text from '@/components/ui/text';
import { usePhotoLibrary } from '@/hooks/use-photo-library';
import { useSettings } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { counted, formatCount } from '@/lib/text/counted';
import { gatherPlates } from '@/lib/valuation/plates';
import type { Valuation } from '@/lib/valuation/valuation';
import { valuationPdf } from '@/lib/valuation/valuation-pdf';
import { printPdf } from '@/platform/print';
import { confirm, reportFailure } from '@/services/feedback';

/** The share of the bar that reading photos fills. Laying out the pages reports no progress. */
const GATHERING = 0.9;

function agreesToLeaveOut(missing: number): Promise<boolean> {
  return confirm({
    title: `${counted(missing, 'photo')} could not be loaded`,
    message:
      'A picture from another device needs a connection, and that device must have uploaded it. The PDF will say how many are left out.',
    confirmLabel: 'Make it anyway',
  });
}

/** Makes the valuation PDF, behind a dialog that shows how far it is and can cancel it. */
export default function ValuationButton({ valuation }: { valuation: Valuation }): ReactNode {
  const library = usePhotoLibrary();
  const today = useToday();
  const { timeZone } = useSettings();
  const [job, setJob] = useState<AbortController>();
  const [step, setStep] = useState({ doing: '', share: 0 });

  async function make(signal: AbortSignal): Promise<void> {
    const gathered = await gatherPlates(valuation, {
      signal,
      locate: (id) => library.uriOf(id, 'thumbnail'),
      onProgress: (done, total) =>
        setStep({
          doing: `Gathering photos: ${formatCount(done)} of ${formatCount(total)}`,
          share: (GATHERING * done) / total,
        }),
    });
    if (!gathered || (gathered.missing > 0 && !(await agreesToLeaveOut(gathered.missing)))) return;
    setStep({ doing: 'Laying out the pages', share: GATHERING });
    await printPdf(valuationPdf(valuation, { today, timeZone, ...gathered }), signal);
  }

  function end(ended: AbortController): void {
    ended.abort();
    // A cancelled job may wind down after the next has begun.
    setJob((current) => (current === ended ? undefined : current));
  }

  function start(): void {
    const started = new AbortController();
    setJob(started);
    make(started.signal)
      .finally(() => end(started))
      .catch(reportFailure);
  }

  return (
    <>
      <Fab
        icon="file-document-outline"
        label="Valuation PDF"
        showLabel
        onPress={start}
        testID="button-valuation-pdf"
      />
      {job && (
        <Dialog
          title="Valuation PDF"
          dismissLabel="Cancel"
          onClose={() => end(job)}
          testID="dialog-valuation"
        >
          <Text>{step.doing}</Text>
          <ProgressBar label="Making the PDF" value={step.share} max={1} />
        </Dialog>
      )}
    </>
  );
}
