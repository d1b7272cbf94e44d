import { type ReactNode, useState } from 'react';

import Dialog from './dialog';
import Icon, { type IconName } from './icon';
import IconButton from './icon-button';
import Row from './row';
import RowGroup from './row-group';

export interface MenuAction {
  label: string;
  icon: IconName;
  facts?: string;
  destructive?: boolean;
  onPress(): void;
  testID?: string;
}

/** The three dots that hold a record's less used actions. */
export default function ActionMenu({
  title,
  actions,
  testID,
}: {
  title: string;
  actions: readonly MenuAction[];
  testID?: string;
}): ReactNode {
  const [open, setOpen] = useState(false);

  function run(action: MenuAction): void {
    setOpen(false);
    action.onPress();
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={`Actions for ${title}`}
        onPress={() => setOpen(true)}
        testID={testID}
      />
      {open && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <RowGroup bleed>
            {actions.map((action) => {
              const tone = action.destructive ? 'danger' : undefined;
              return (
                <Row
                  key={action.label}
                  title={action.label}
                  facts={action.facts}
                  tone={tone}
                  leading={<Icon name={action.icon} tone={tone} />}
                  onPress={() => run(action)}
                  testID={action.testID}
                />
              );
            })}
          </RowGroup>
        </Dialog>
      )}
    </>
  );
}
