import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CirclesSheet } from './CirclesSheet';
import { IndividualsSheet } from './IndividualsSheet';
import { PRIVACY_LABELS } from './privacyLabels';
import { AvatarStack } from '@/components/accounts/AvatarStack';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { createAudience, type Audience, type MediaPrivacy } from '@/domain/visibility/audience';
import { useAccountSummaries, useSampleAccounts } from '@/hooks/audience/useAudienceQueries';
import { useCirclesQuery } from '@/hooks/circles/useCircles';
import { describeAudience } from '@/lib/audience/describeAudience';
import { SPACING } from '@/lib/theme/metrics';

interface AudiencePickerProps<Privacy extends MediaPrivacy> {
  /** Undefined selects nothing, for items whose audiences differ. */
  audience: Audience<Privacy> | undefined;
  /** The levels on offer, in display order. */
  levels: readonly Privacy[];
  onChange: (audience: Audience<Privacy>) => void;
  title?: string;
  /** The audience that `inherit` stands for, and that limits every other level. */
  albumAudience?: Audience | null;
  /** Follows the sentence whenever others can see the content. */
  note?: string;
}

function useAudienceSentence(
  audience: Audience<MediaPrivacy> | undefined,
  albumAudience: Audience | null,
): string {
  const grants = audience?.privacy === 'inherit' ? albumAudience : audience;
  const circles = useCirclesQuery(grants?.privacy === 'circle').data;
  const accountNames = useAccountSummaries(grants?.accountIds ?? []).map(({ displayName }) => displayName);
  return audience
    ? describeAudience(audience, albumAudience, { circles, accountNames })
    : 'These have different audiences. Each keeps its own unless you choose one.';
}

/** The one control for choosing an audience. It says in a sentence who will see the result. */
export function AudiencePicker<Privacy extends MediaPrivacy>({
  audience,
  levels,
  onChange,
  title = 'Who can see this',
  albumAudience = null,
  note,
}: AudiencePickerProps<Privacy>): ReactElement {
  const [openLevel, setOpenLevel] = useState<MediaPrivacy | null>(null);
  const sentence = useAudienceSentence(audience, albumAudience);
  const privacy = audience?.privacy;
  const sampleAccounts = useSampleAccounts(privacy === 'inherit' ? albumAudience : audience);
  const effectivePrivacy = (privacy === 'inherit' && albumAudience?.privacy) || privacy;
  const hasNote = note !== undefined && privacy !== undefined && effectivePrivacy !== 'private';
  const hasGrants = privacy === 'circle' || privacy === 'individuals';
  const closeSheet = (): void => setOpenLevel(null);

  function selectLevel(level: Privacy): void {
    if (level !== privacy) onChange(createAudience(level));
    setOpenLevel(level);
  }

  return (
    <View style={styles.picker}>
      <Text weight="semibold" aria-hidden>
        {title}
      </Text>
      <ChipGroup radioLabel={title}>
        {levels.map((level) => (
          <Chip
            key={level}
            label={PRIVACY_LABELS[level].label}
            icon={PRIVACY_LABELS[level].icon}
            isSelected={level === privacy}
            onPress={() => selectLevel(level)}
          />
        ))}
      </ChipGroup>
      <Notice
        icon={PRIVACY_LABELS[effectivePrivacy ?? 'inherit'].icon}
        picture={sampleAccounts.length > 0 ? <AvatarStack accounts={sampleAccounts} /> : undefined}
        message={hasNote ? `${sentence} ${note}` : sentence}
        action={hasGrants ? { label: 'Change', onPress: () => setOpenLevel(privacy) } : undefined}
      />
      <CirclesSheet
        isOpen={openLevel === 'circle'}
        onClose={closeSheet}
        circleIds={audience?.circleIds ?? []}
        onChange={(circleIds) => audience && onChange({ ...audience, circleIds })}
      />
      <IndividualsSheet
        isOpen={openLevel === 'individuals'}
        onClose={closeSheet}
        accountIds={audience?.accountIds ?? []}
        onChange={(accountIds) => audience && onChange({ ...audience, accountIds })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.md } });
