import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { statusIcons } from './Icon';
import { IconLabel } from './IconLabel';
import { ListRow } from './ListRow';
import { Section } from './Section';
import { metrics, textStyles, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onChangeText' | 'onSubmitEditing' | 'value'
> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactNode {
  const colors = useColors();
  return (
    <Section title={label}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="done"
        selectionColor={colors.accent}
        selectTextOnFocus
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {error !== undefined && <FieldError error={error} />}
    </Section>
  );
}

function FieldError({ error }: { error: string }): ReactNode {
  useAnnouncement(error);
  return (
    <ListRow>
      <IconLabel {...statusIcons.failure} label={error} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: metrics.buttonHeight,
    paddingHorizontal: metrics.margin,
    paddingVertical: 11,
    fontSize: textStyles.body.fontSize,
  },
});
