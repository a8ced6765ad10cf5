import { useState, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@hooks/common/useAnnouncement';
import { makeStyles, radii, spacing, touch, typography, useTheme } from '@theme';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

export interface InputProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** A labelled input whose value the caller holds. In a form, use `TextField`. */
export function Input({ label, hideLabel, hint, error, style, ...props }: InputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  const errorLine = error ? (
    <Text role="alert" aria-live="assertive" variant="label" tone="poor">
      {error}
    </Text>
  ) : null;
  return (
    <Box style={styles.field}>
      {!hideLabel && (
        <Text variant="label" tone="soft" aria-hidden>
          {label}
        </Text>
      )}
      {/* A tall field is scrolled only just into view, so what is under it may be covered. */}
      {props.multiline && errorLine}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textFaint}
        selectionColor={colors.accent}
        {...props}
        onFocus={event => {
          setFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {!props.multiline && errorLine}
      {hint && !error ? (
        <Text variant="caption" tone="soft">
          {hint}
        </Text>
      ) : null}
    </Box>
  );
}

interface TextFieldProps<Values extends FieldValues, Parsed> extends InputProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  onChangeText,
  ...props
}: TextFieldProps<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message ?? props.error}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    fontFamily: typography.large.fontFamily,
    fontSize: typography.large.fontSize,
    minHeight: touch.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    color: colors.textStrong,
    backgroundColor: colors.surface,
    borderColor: colors.control,
    borderWidth: 1,
    borderRadius: radii.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * touch.target, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineWidth: 1 },
  invalid: { borderColor: colors.poor, outlineColor: colors.poor },
}));
