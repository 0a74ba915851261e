import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { z } from 'zod';
import { Icon } from './Icon';
import { Text } from './Text';
import { PlainTextInput } from './TextField';
import { Touchable } from './Touchable';
import { createThemedStyles, useColors } from '@/hooks/ui/useTheme';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

interface TextComposerProps {
  /** Also the placeholder. */
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  schema: z.ZodString;
  /** Receives the text as `schema` normalises it. */
  onSend: (text: string) => void;
  isSending?: boolean;
  /** A control before the input. */
  leading?: ReactNode;
}

/** The input and Send button under a conversation or a list of comments. */
export function TextComposer({
  label,
  text,
  onChangeText,
  schema,
  onSend,
  isSending,
  leading,
}: TextComposerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isBlank = text.trim() === '';
  const result = schema.safeParse(text);
  return (
    <View style={styles.container}>
      {!isBlank && result.error && (
        <Text variant="footnote" color="danger" aria-live="polite">
          {result.error.issues[0]?.message}
        </Text>
      )}
      <View style={styles.row}>
        {leading}
        <PlainTextInput
          aria-label={label}
          placeholder={label}
          multiline
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <Touchable
          aria-label="Send"
          disabled={isBlank || !result.success || isSending}
          onPress={() => result.success && onSend(result.data)}
          style={styles.sendButton}
        >
          {isSending ? (
            <ActivityIndicator aria-hidden color={colors.textOnAccent} />
          ) : (
            <Icon name="arrow-up" size="lg" color="textOnAccent" />
          )}
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    maxHeight: 3 * SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.surface,
  },
  sendButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
