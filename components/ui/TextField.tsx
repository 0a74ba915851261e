import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createThemedStyles, useColors, useColorScheme } from '@/hooks/ui/useTheme';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';
import { TYPOGRAPHY } from '@/lib/theme/typography';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A text input with the theme's font and colours, and no frame. */
export function PlainTextInput({ style, ...props }: InputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={useColorScheme()}
      {...props}
      style={[useStyles().plainInput, style]}
    />
  );
}

export interface TextFieldProps extends InputProps {
  label: string;
  errorMessage?: string;
  /** Shown while there is no error. */
  hint?: string;
}

export function TextField({
  label,
  errorMessage,
  hint,
  secureTextEntry,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const note = errorMessage ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="callout" weight="semibold" aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          errorMessage !== undefined && styles.invalidFrame,
        ]}
      >
        <PlainTextInput
          {...props}
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            size="md"
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {note !== undefined && (
        <Text variant="footnote" color={errorMessage ? 'danger' : 'textSecondary'} aria-live="polite">
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plainInput: {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    padding: 0,
  },
  field: { gap: SPACING.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.danger },
  input: { flex: 1, minWidth: 0, minHeight: SIZES.control - 2, paddingHorizontal: SPACING.md },
  multilineInput: { minHeight: 2 * SIZES.control, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
