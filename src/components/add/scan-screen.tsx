import { type ReactNode, useEffect, useState } from 'react';

import ErrorPanel from '@/components/ui/error-panel';
import PartGate from '@/components/ui/part-gate';
import Screen from '@/components/ui/screen';
import Section from '@/components/ui/section';
import { type CameraAccess, useCameraAccess } from '@/hooks/use-camera-access';
import { useUnitAllowance } from '@/hooks/use-unit-allowance';
import { cataloguePart } from '@/lib/catalogue/catalogue';

import ScannedBox from './scanned-box';
import ScannedRow from './scanned-row';
import { searchInstead } from './search-instead';
import TypedCodeForm from './typed-code-form';
import Viewfinder from './viewfinder';

const CODES_KEPT = 3;
const REMEDIES: Partial<Record<CameraAccess, string>> = {
  failed: 'Close any other app that is using the camera',
  'no-reader': 'Its barcode reader did not download. Check your connection',
};

/** Stays open after each box, so that a whole pile can be scanned in. */
export default function ScanScreen(): ReactNode {
  const allowance = useUnitAllowance();
  const [access, setAccess] = useCameraAccess();
  const [code, setCode] = useState<string>();
  const [earlier, setEarlier] = useState<string[]>([]);
  const remedy = REMEDIES[access];

  useEffect(() => {
    if (access === 'refused') searchInstead('refused');
  }, [access]);

  // Another box that strays into view never replaces the one being confirmed.
  function open(scanned: string): void {
    setCode((held) => held ?? scanned);
  }

  function close(shown: string): void {
    setEarlier([...new Set([shown, ...earlier])].slice(0, CODES_KEPT));
    setCode(undefined);
  }

  return (
    <Screen
      title="Scan"
      subtitle={allowance}
      back="/add"
      footer={<TypedCodeForm onCode={open} />}
      testID="screen-scan"
    >
      {remedy ? (
        <ErrorPanel
          title="The scanner could not start"
          message={`${remedy} and try again, or type the code below.`}
          onRetry={() => setAccess('asking')}
        />
      ) : (
        <Viewfinder ready={access === 'ready'} onCode={open} onFailure={() => setAccess('failed')} />
      )}
      <PartGate part={cataloguePart}>
        {(catalogue) => (
          <>
            {code ? <ScannedBox code={code} catalogue={catalogue} onClose={() => close(code)} /> : null}
            {earlier.length > 0 && (
              <Section title="Just scanned" icon="barcode-scan" ruled foldable={false}>
                {earlier.map((past) => (
                  <ScannedRow key={past} code={past} catalogue={catalogue} onPress={() => open(past)} />
                ))}
              </Section>
            )}
          </>
        )}
      </PartGate>
    </Screen>
  );
}
