import { createURL } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import QRCode from 'react-native-qrcode-svg';

import { formatCode } from '@contract/api/codes';

import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';
import Dialog from '@/components/ui/dialog';
import IconButton from '@/components/ui/icon-button';
import Text from '@/components/ui/text';
import { makeStyles } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import { copyText, sendLink } from '@/services/pass-on';
import { SKINS } from '@/theme/skins';
import { HAIRLINE, RADIUS, SPACE } from '@/theme/tokens';
import { FONT, LARGE_TEXT_SCALE } from '@/theme/typography';

import { useWebLink } from './links';

const QR_SIDE = 200;
/** A camera needs dark on light, in every skin. */
const { text: INK, card: PAPER } = SKINS.bone;

/** A friend or share code, with the ways to pass it on. */
export default function CodePlate({
  code,
  path,
  invitation,
  testID,
}: {
  code: string;
  /** The route that takes the code. */
  path: string;
  /** Goes with the link. */
  invitation: string;
  testID: string;
}): ReactNode {
  const styles = useStyles();
  const link = useWebLink(path);
  const [showsQr, setShowsQr] = useState(false);

  return (
    <>
      <Box style={styles.plate}>
        <Text
          selectable
          centred
          variant="display"
          maxFontSizeMultiplier={LARGE_TEXT_SCALE}
          style={styles.code}
          testID={testID}
        >
          {formatCode(code)}
        </Text>
        <IconButton
          icon="content-copy"
          label="Copy the code"
          onPress={() => copyText(code, 'Code')}
          testID="button-copy-code"
        />
      </Box>
      <Cluster>
        <Button
          kind="outlined"
          icon="share-variant-outline"
          label="Share link"
          onPress={() => sendLink(`${invitation} The code is ${formatCode(code)}.`, link)}
          style={styles.half}
          testID="button-share-link"
        />
        <Button
          kind="outlined"
          icon="qrcode"
          label="QR code"
          onPress={() => setShowsQr(true)}
          style={styles.half}
          testID="button-qr"
        />
      </Cluster>
      {showsQr && (
        <Dialog title="Scan this code" onClose={() => setShowsQr(false)} testID="dialog-qr">
          <Box
            accessible
            role="img"
            aria-label={`QR code for ${formatCode(code)}`}
            style={styles.qr}
            testID="image-qr"
          >
            <QRCode value={createURL(path)} size={QR_SIDE} color={INK} backgroundColor={PAPER} />
          </Box>
          <Text centred tone="muted">
            Point another phone’s camera at it, or type {formatCode(code)} in Sprueborn.
          </Text>
        </Dialog>
      )}
    </>
  );
}

const useStyles = makeStyles((colours) => ({
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.tile,
    borderWidth: HAIRLINE,
    borderColor: colours.rule,
    backgroundColor: colours.tile,
  },
  code: {
    flex: 1,
    marginLeft: SPACE.xl,
    fontFamily: FONT.strong,
    letterSpacing: SPACE.hair,
    color: colours.accent,
  },
  half: { flexGrow: 1 },
  qr: { alignSelf: 'center', padding: SPACE.xl, borderRadius: RADIUS.card, backgroundColor: PAPER },
}));
