import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PRIVACY_LABELS } from './privacyLabels';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { createAudience, type MediaAudience, type MediaPrivacy } from '@/domain/visibility/audience';
import { SPACING } from '@/lib/theme/metrics';

const AUDIENCE_SENTENCES: Partial<Record<MediaPrivacy, string>> = {
  public: 'Every Dayroll member can see this. Their copies carry no GPS data.',
  fans: 'Your fans will see this. Their copies carry no GPS data.',
  friends: 'Your friends, the fans you follow back, will see this. Their copies carry no GPS data.',
  private: 'Only you will see this.',
};

interface AudiencePickerProps {
  audience: MediaAudience;
  onChange: (audience: MediaAudience) => void;
}

export function AudiencePicker({ audience, onChange }: AudiencePickerProps): ReactElement {
  const sentence = AUDIENCE_SENTENCES[audience.privacy];
  return (
    <View style={styles.picker}>
      <Text weight="semibold" aria-hidden>
        Who can see this
      </Text>
      <ChipGroup radioLabel="Who can see this">
        {(Object.keys(AUDIENCE_SENTENCES) as MediaPrivacy[]).map((privacy) => (
          <Chip
            key={privacy}
            label={PRIVACY_LABELS[privacy].label}
            isSelected={audience.privacy === privacy}
            onPress={() => onChange(createAudience(privacy))}
          />
        ))}
      </ChipGroup>
      {sentence !== undefined && <Notice icon={PRIVACY_LABELS[audience.privacy].icon} message={sentence} />}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.md } });
