import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import Cluster from '@/components/ui/cluster';
import Row from '@/components/ui/row';
import RowGroup from '@/components/ui/row-group';
import Section from '@/components/ui/section';
import Text from '@/components/ui/text';

import PasteDialog from './paste-dialog';
import UnreadableNotice from './unreadable-notice';
import { useFileImport } from './use-file-import';

export default function ImportSection(): ReactNode {
  const file = useFileImport();
  const [pasting, setPasting] = useState(false);
  return (
    <Section title="Import" icon="tray-arrow-down" foldable={false}>
      <Text tone="muted">Sprueborn works out the format, and shows a preview before anything is added.</Text>
      <Cluster>
        <Button
          label="Choose a file"
          icon="file-document-outline"
          busy={file.busy}
          onPress={file.choose}
          style={styles.button}
          testID="button-choose-file"
        />
        <Button
          kind="outlined"
          label="Paste text"
          icon="content-copy"
          onPress={() => setPasting(true)}
          style={styles.button}
          testID="button-paste"
        />
      </Cluster>
      <UnreadableNotice reason={file.failure} onDismiss={file.dismiss} />
      <RowGroup bleed>
        <Row title="Army lists" facts="Official app text · New Recruit · BattleScribe" />
        <Row
          title="Collections and paints"
          facts="Excel .xlsx · CSV or TSV · copied cells · paintRack’s CSV"
        />
      </RowGroup>
      {pasting && <PasteDialog onClose={() => setPasting(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
