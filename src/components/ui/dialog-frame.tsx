import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '@/hooks/use-colours';
import { Box } from '@/platform/elements/box';
import { Press } from '@/platform/elements/press';
import { SIZE, SPACE } from '@/theme/tokens';

import Button from './button';
import { useCardStyles } from './card-styles';
import Cluster from './cluster';
import DialogBody from './dialog-body';
import ModalLayer from './modal-layer';
import Text from './text';

/** The title does not scroll, so with large text it must leave the body room. */
const TITLE_SCALE = 1.5;

/** The shell under `Dialog`, which features use, and under the prompts that may open above one. */
export default function DialogFrame({
  title,
  onClose,
  action,
  secondary,
  dismissLabel,
  toolbar,
  list,
  children,
  overlay,
  testID,
}: {
  title: string;
  onClose: () => void;
  action?: Omit<ComponentProps<typeof Button>, 'kind'>;
  /** Buttons before the main action. */
  secondary?: ReactNode;
  dismissLabel?: string;
  /** Stays under the title while the body scrolls. */
  toolbar?: ReactNode;
  /** Gives the body a steady height and no scrolling of its own, for a `CardList bare`. */
  list?: boolean;
  children?: ReactNode;
  overlay?: ReactNode;
  testID?: string;
}): ReactNode {
  const styles = useStyles();
  const card = useCardStyles();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <ModalLayer transparent label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Box style={[styles.stage, { paddingTop: top + SPACE.lg, paddingBottom: bottom + SPACE.lg }]}>
          <Box tabIndex={-1} style={[card.only, styles.dialog, list && styles.tall]} testID={testID}>
            <Text
              variant="title"
              level={2}
              numberOfLines={3}
              maxFontSizeMultiplier={TITLE_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            {toolbar ? <Box style={styles.toolbar}>{toolbar}</Box> : null}
            <DialogBody list={list}>{children}</DialogBody>
            <Cluster justify="end" style={styles.actions}>
              <Box style={styles.dismiss}>
                <Button
                  kind="text"
                  label={dismissLabel ?? (action ? 'Cancel' : 'Close')}
                  onPress={onClose}
                  testID="button-dismiss"
                />
              </Box>
              {secondary}
              {action && <Button testID="button-confirm" {...action} />}
            </Cluster>
          </Box>
          <Press aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
          <Box style={[styles.overlay, { top: top + SPACE.md }]}>{overlay}</Box>
        </Box>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = makeStyles((colours) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  stage: {
    position: 'relative',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
  },
  // The dialog comes first so that it takes the focus, and is raised over the backdrop.
  dialog: {
    zIndex: 1,
    width: '100%',
    maxWidth: SIZE.dialog,
    flexShrink: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  backdrop: { position: 'absolute', inset: 0, cursor: 'auto' },
  tall: { height: SIZE.content },
  title: { margin: SPACE.lg, marginBottom: SPACE.sm },
  toolbar: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.md, gap: SPACE.sm },
  actions: { padding: SPACE.md, paddingLeft: SPACE.xs },
  dismiss: { marginRight: 'auto' },
  overlay: { zIndex: 2, position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
}));
