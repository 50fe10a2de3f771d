import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';
import type {Option} from './option';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function OptionSheet<Value extends string | number>({
  title,
  subtitle,
  options,
  value,
  onChange,
  onClose,
  footer,
}: OptionSheetProps<Value>) {
  function selectOption(option: Option<Value>) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => selectOption(option)}>
          <ListRow
            title={option.label}
            subtitle={option.description}
            caption={option.warning}
            captionColor="warning"
            leading={option.leading ?? (option.icon && <IconTile icon={option.icon} />)}
            trailing={option.value === value && <Icon icon={Check} color="brandText" strokeWidth={2.5} />}
          />
        </Touchable>
      ))}
      {footer}
    </Sheet>
  );
}
