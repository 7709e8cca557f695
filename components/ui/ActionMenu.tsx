import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Dialog, dialogStyles } from './Dialog';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export type MenuAction = {
  title: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Runs after `onClose`. */
  onSelect: () => void;
};

type Props = { title: string; message?: string; actions: MenuAction[]; onClose: () => void };

export function ActionMenu({ actions, ...props }: Props): ReactNode {
  return (
    <Dialog
      {...props}
      placement="bottom"
      footer={
        <Button label="Cancel" variant="secondary" onPress={props.onClose} style={dialogStyles.button} />
      }
    >
      <View style={dialogStyles.rows}>
        {actions.map(({ onSelect, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            accessory={null}
            onPress={() => {
              props.onClose();
              onSelect();
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
