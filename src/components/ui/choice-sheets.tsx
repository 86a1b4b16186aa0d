import type { ReactNode } from 'react';

import type { IconName } from '@/constants/theme';

import { Icon } from './icon';
import { ItemRow } from './item-row';
import type { Option } from './option';
import { Sheet } from './sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose} isFlush>
      {options.map((option) => (
        <ItemRow
          key={String(option.value)}
          title={option.label}
          titleColor={option.value === value ? 'accent' : 'text'}
          icon={option.icon}
          trailing={option.value === value && <Icon name="checkmark-circle" size={22} color="accent" />}
          onPress={() => {
            onClose();
            onSelect(option.value);
          }}
        />
      ))}
    </Sheet>
  );
}

export interface SheetAction {
  label: string;
  caption?: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose} isFlush>
      {actions.map((action) => (
        <ItemRow
          key={action.label}
          title={action.label}
          caption={action.caption}
          icon={action.icon}
          tone={action.isDestructive ? 'negative' : 'accent'}
          titleColor={action.isDestructive ? 'negative' : 'text'}
          trailing={null}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
