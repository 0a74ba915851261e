import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AccountPicker } from '@/components/accounts/AccountPicker';
import { PRIVACY_LABELS } from '@/components/audience/privacyLabels';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import type { PreviewViewer } from '@/domain/visibility/previewViewer';
import { useCirclesQuery } from '@/hooks/circles/useCircles';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { SPACING } from '@/lib/theme/metrics';

/** Cuts through a third row of chips, which shows that the bar scrolls. */
const MAX_BAR_HEIGHT = 124;

const GENERAL_VIEWERS = [
  { type: 'public', label: 'The public' },
  { type: 'follower', label: 'A fan' },
  { type: 'friend', label: 'A friend' },
] as const;

interface PreviewViewerBarProps {
  viewer: PreviewViewer;
  onChange: (viewer: PreviewViewer) => void;
}

export function PreviewViewerBar({ viewer, onChange }: PreviewViewerBarProps): ReactElement {
  const styles = useStyles();
  const circles = useCirclesQuery().data ?? [];
  const accountSheet = useDisclosure();
  const [accountName, setAccountName] = useState('');

  function selectAccount({ id, displayName }: AccountSummary): void {
    setAccountName(displayName);
    onChange({ type: 'account', accountId: id });
    accountSheet.onClose();
  }

  return (
    <>
      <ScrollView style={styles.bar} contentContainerStyle={styles.chips}>
        <ChipGroup radioLabel="View as">
          {GENERAL_VIEWERS.map(({ type, label }) => (
            <Chip
              key={type}
              label={label}
              isSelected={viewer.type === type}
              onPress={() => onChange({ type })}
            />
          ))}
          <Chip
            label={viewer.type === 'account' ? accountName : 'One member'}
            trailingIcon="chevron-down"
            isSelected={viewer.type === 'account'}
            onPress={accountSheet.onOpen}
          />
          {circles.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              icon={PRIVACY_LABELS.circle.icon}
              isSelected={viewer.type === 'circle' && viewer.circleId === id}
              onPress={() => onChange({ type: 'circle', circleId: id })}
            />
          ))}
        </ChipGroup>
      </ScrollView>
      <Sheet {...accountSheet} title="View as one member" isTall>
        <AccountPicker
          role="radio"
          selectedIds={viewer.type === 'account' ? [viewer.accountId] : []}
          onToggle={selectAccount}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: MAX_BAR_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  chips: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
