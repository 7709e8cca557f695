import type { ComponentProps, ReactNode } from 'react';
import { ListRow } from './ListRow';
import { Toggle } from './Toggle';

type Props = Omit<ComponentProps<typeof ListRow>, 'accessory' | 'onPress'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...props }: Props): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={<Toggle isOn={value} />}
      {...props}
    />
  );
}
