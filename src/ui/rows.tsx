import { useState, type ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow, DisclosureIndicator, type ListRowProps } from './ListRow';
import { WrappingRow } from './WrappingRow';
import { useColors } from './theme';

interface ValueRowProps extends Pick<ListRowProps, 'accessibilityHint' | 'accessory' | 'onPress'> {
  label: string;
  value: string;
  isCode?: boolean;
}

export function ValueRow({ label, value, isCode, ...rowProps }: ValueRowProps): ReactNode {
  return (
    <ListRow accessibilityLabel={`${label}, ${value}`} {...rowProps}>
      <WrappingRow>
        <AppText>{label}</AppText>
        <AppText variant={isCode ? 'code' : 'body'} color="secondaryText">
          {value}
        </AppText>
      </WrappingRow>
    </ListRow>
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
    <ListRow accessory={<DisclosureIndicator />} onPress={onPress}>
      <AppText>{label}</AppText>
    </ListRow>
  );
}

export function ActionRow({
  label,
  isDestructive,
  onPress,
}: PressableRowProps & { isDestructive?: boolean }): ReactNode {
  return (
    <ListRow onPress={onPress}>
      <AppText color={isDestructive ? 'failed' : 'accent'}>{label}</AppText>
    </ListRow>
  );
}

export function TextRow({ text, isCode }: { text: string; isCode?: boolean }): ReactNode {
  return (
    <ListRow>
      <AppText variant={isCode ? 'code' : 'subheadline'} selectable={isCode}>
        {text}
      </AppText>
    </ListRow>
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
    <ListRow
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
    </ListRow>
  );
}
