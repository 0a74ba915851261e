import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountPicker } from '@/components/accounts/AccountPicker';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_AUDIENCE_ACCOUNTS } from '@/domain/limits';
import { useAccountSummaries } from '@/hooks/audience/useAudienceQueries';
import { SPACING } from '@/lib/theme/metrics';
import { showToast } from '@/stores/toastStore';

interface IndividualsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  accountIds: string[];
  onChange: (accountIds: string[]) => void;
}

export function IndividualsSheet({ accountIds, onChange, ...sheet }: IndividualsSheetProps): ReactElement {
  const accounts = useAccountSummaries(accountIds);

  function setSelected(accountId: string, isSelected: boolean): void {
    if (!isSelected) onChange(accountIds.filter((id) => id !== accountId));
    else if (accountIds.length < MAX_AUDIENCE_ACCOUNTS) onChange([...accountIds, accountId]);
    else showToast({ message: `Choose up to ${MAX_AUDIENCE_ACCOUNTS} people. For more, use a circle.` });
  }

  const selectedChips = (
    <View style={accounts.length > 0 && styles.chips}>
      <ChipGroup>
        {accounts.map(({ id, displayName }) => (
          <Chip
            key={id}
            label={displayName}
            accessibilityLabel={`Remove ${displayName}`}
            trailingIcon="close"
            onPress={() => setSelected(id, false)}
          />
        ))}
      </ChipGroup>
    </View>
  );
  return (
    <Sheet {...sheet} title="Choose people" isTall>
      <AccountPicker
        selectedIds={accountIds}
        onToggle={({ id }, isSelected) => setSelected(id, isSelected)}
        header={selectedChips}
      />
      <Button label="Done" onPress={sheet.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { paddingBottom: SPACING.sm } });
