import { useState, type ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { AppText } from './AppText';
import { Cell, DisclosureIndicator, type CellProps } from './Cell';
import { Icon } from './Icon';
import { Line } from './Line';
import { useColors } from './theme';

interface ValueRowProps extends Pick<CellProps, 'accessibilityHint' | 'accessory' | 'onPress'> {
  label: string;
  value: string;
  isCode?: boolean;
}

export function ValueRow({ label, value, isCode, ...cellProps }: ValueRowProps): ReactNode {
  return (
    <Cell accessibilityLabel={`${label}, ${value}`} {...cellProps}>
      <Line>
        <AppText>{label}</AppText>
        <AppText variant={isCode ? 'code' : 'body'} color="secondaryText">
          {value}
        </AppText>
      </Line>
    </Cell>
  );
}

/** A row that opens a list of options for its `value`. */
export function PickerRow(props: Omit<ValueRowProps, 'accessory'>): ReactNode {
  return (
    <ValueRow
      {...props}
      accessory={<Icon symbol="chevron.up.chevron.down" color="accent" size={15} />}
    />
  );
}

interface PressableRowProps {
  label: string;
  onPress: () => void;
}

export function LinkRow({ label, onPress }: PressableRowProps): ReactNode {
  return (
    <Cell accessory={<DisclosureIndicator />} onPress={onPress}>
      <AppText>{label}</AppText>
    </Cell>
  );
}

export function ActionRow({
  label,
  isDestructive,
  onPress,
}: PressableRowProps & { isDestructive?: boolean }): ReactNode {
  return (
    <Cell onPress={onPress}>
      <AppText color={isDestructive ? 'failed' : 'accent'}>{label}</AppText>
    </Cell>
  );
}

export function TextRow({ text, isCode }: { text: string; isCode?: boolean }): ReactNode {
  return (
    <Cell>
      <AppText variant={isCode ? 'code' : 'subheadline'} selectable={isCode}>
        {text}
      </AppText>
    </Cell>
  );
}

interface SwitchRowProps {
  label: string;
  value: boolean;
  isDisabled?: boolean;
  /** The switch shows the new value until the result settles, and `value` after that. */
  onChange: (value: boolean) => void | Promise<void>;
}

export function SwitchRow({ label, value, isDisabled, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function changeValue(nextValue: boolean): Promise<void> {
    setPendingValue(nextValue);
    await onChange(nextValue);
    setPendingValue(null);
  }

  return (
    <Cell
      accessory={
        // On iOS, Switch aligns itself to the top of its parent.
        <View>
          <Switch
            accessibilityLabel={label}
            disabled={isDisabled}
            trackColor={{ false: colors.separator, true: colors.accent }}
            value={pendingValue ?? value}
            onValueChange={changeValue}
          />
        </View>
      }
    >
      <AppText aria-hidden>{label}</AppText>
    </Cell>
  );
}
