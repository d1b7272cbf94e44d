import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Chip from '@/components/ui/chip';
import Cluster from '@/components/ui/cluster';
import Loading from '@/components/ui/loading';
import Text from '@/components/ui/text';
import { makeStyles } from '@/hooks/use-colours';
import { useLayout } from '@/hooks/use-layout';
import { useIsVisible } from '@/hooks/use-visible';
import { readBarcode } from '@/lib/catalogue/barcodes';
import { createScanGate } from '@/lib/catalogue/scan-gate';
import { SKINS, withAlpha } from '@/theme/skins';
import { HAIRLINE, RADIUS, SIZE, SPACE } from '@/theme/tokens';

/** What a viewfinder looks for. */
export interface ScanTarget {
  settings: BarcodeSettings;
  /** Null for a code of another kind. */
  read(text: string): string | null;
  hint: string;
  square?: boolean;
}

const RETAIL_CODES: ScanTarget = {
  settings: { barcodeTypes: ['ean13', 'upc_a'] },
  read: readBarcode,
  hint: 'Point at the barcode on the box',
};

export default function Viewfinder({
  target = RETAIL_CODES,
  ready,
  onCode,
  onFailure,
}: {
  target?: ScanTarget;
  ready: boolean;
  /** Called once as a code comes into view. On the web the camera keeps the first function that it is given. */
  onCode: (code: string) => void;
  onFailure: () => void;
}): ReactNode {
  const styles = useStyles();
  const visible = useIsVisible();
  const isBroad = useLayout().screenWidth > SIZE.dialog && !target.square;
  const [isNew] = useState(createScanGate);
  const [torch, setTorch] = useState(false);

  function read({ data }: BarcodeScanningResult): void {
    const code = target.read(data);
    if (code && isNew(code, Date.now())) onCode(code);
  }

  return (
    <View>
      <View style={[styles.window, isBroad && styles.broad]}>
        {ready && visible ? (
          <CameraView
            enableTorch={torch}
            barcodeScannerSettings={target.settings}
            onBarcodeScanned={read}
            onMountError={onFailure}
            style={StyleSheet.absoluteFill}
            testID="camera"
          />
        ) : (
          <Loading label="Opening the camera" />
        )}
        {ready && <View style={[styles.aim, target.square && styles.square]} />}
      </View>
      <Cluster justify="between" style={styles.caption}>
        <Text tone="muted">{target.hint}</Text>
        <Chip label="Torch" checked={torch} disabled={!ready} onPress={() => setTorch(!torch)} />
      </Cluster>
    </View>
  );
}

const useStyles = makeStyles((colours) => ({
  window: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: HAIRLINE,
    borderColor: colours.border,
    backgroundColor: colours.tile,
  },
  broad: { aspectRatio: 2 },
  // It lies over the picture, so it has the same colours in every skin.
  aim: {
    position: 'absolute',
    top: '22%',
    bottom: '22%',
    left: '12%',
    right: '12%',
    borderRadius: RADIUS.field,
    borderWidth: SPACE.hair,
    borderColor: SKINS.gunmetal.accent,
    outlineStyle: 'solid',
    outlineWidth: SIZE.content,
    outlineColor: withAlpha(SKINS.gunmetal.page, 0.45),
  },
  square: { top: '10%', bottom: '10%', left: '20%', right: '20%' },
  caption: { paddingTop: SPACE.xs, paddingLeft: SPACE.xs },
}));
