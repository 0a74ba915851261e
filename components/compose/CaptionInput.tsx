import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { PlainTextInput } from '@/components/ui/TextField';
import { MAX_CAPTION_LENGTH } from '@/domain/limits';
import { captionSchema } from '@/domain/media/mediaSchemas';
import { countCharacters } from '@/domain/text';
import { formatNumber } from '@/lib/formatting/numbers';
import { SIZES, SPACING } from '@/lib/theme/metrics';
import { TYPOGRAPHY } from '@/lib/theme/typography';

const COUNTER_THRESHOLD = MAX_CAPTION_LENGTH - 200;

export function CaptionInput({
  caption,
  onChange,
}: {
  caption: string;
  onChange: (caption: string) => void;
}): ReactElement {
  const characterCount = countCharacters(caption);
  const errorMessage = captionSchema.safeParse(caption).error?.issues[0]?.message;
  return (
    <View>
      <PlainTextInput
        aria-label="Caption"
        placeholder="Write a caption…"
        multiline
        value={caption}
        onChangeText={onChange}
        style={styles.input}
      />
      {characterCount > COUNTER_THRESHOLD && (
        <Text variant="footnote" color={errorMessage ? 'danger' : 'textSecondary'} aria-live="polite">
          {errorMessage
            ? `${errorMessage} This one has ${formatNumber(characterCount)}.`
            : `${MAX_CAPTION_LENGTH - characterCount} characters left`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZES.touchTarget,
    maxHeight: 180,
    paddingTop: SPACING.xs,
    fontSize: TYPOGRAPHY.lead.fontSize,
    textAlignVertical: 'top',
  },
});
