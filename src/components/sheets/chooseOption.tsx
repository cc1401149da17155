import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { openSheet } from '../../stores/sheetStore';
import type { Tone } from '../../theme/colors';
import { Divider } from '../Card';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** The tone of the icon. `error` also colors the label, for a destructive action. */
  tone?: Tone;
}

interface OptionList<Value> {
  options: Option<Value>[];
  /** If omitted, the options are a menu of actions instead of a radio group. */
  selectedValue?: NoInfer<Value>;
}

interface OptionRowsProps<Value> extends OptionList<Value> {
  onSelect: (value: Value) => void;
}

function OptionRows<Value>({
  options,
  selectedValue,
  onSelect,
}: OptionRowsProps<Value>): ReactNode {
  const isRadioGroup = selectedValue !== undefined;
  return (
    <View role={isRadioGroup ? 'radiogroup' : undefined}>
      {options.map(({ value, label, description, icon, tone }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <ListRow
            role={isRadioGroup ? 'radio' : 'button'}
            aria-label={label}
            aria-checked={isRadioGroup ? value === selectedValue : undefined}
            accessibilityHint={description}
            title={label}
            subtitle={description}
            titleColor={tone === 'error' && !isRadioGroup ? 'error' : 'onSurface'}
            leading={icon && <IconTile icon={icon} tone={tone} />}
            trailing={
              value === selectedValue && <Icon name="checkmark-circle" size={24} color="primary" />
            }
            onPress={() => onSelect(value)}
          />
        </Fragment>
      ))}
    </View>
  );
}

/** Opens a sheet of options. Resolves with the chosen value, or null if the sheet is dismissed. */
export function chooseOption<const Value>({
  title,
  ...optionList
}: OptionList<Value> & { title: string }): Promise<Value | null> {
  return openSheet<Value>({
    title,
    renderContent: (close) => <OptionRows {...optionList} onSelect={close} />,
  }).result;
}

export function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
