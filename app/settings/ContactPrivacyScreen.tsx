import type { ReactElement } from 'react';
import { ChipField } from '@/components/ui/ChipField';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { OptionGroup, ToggleRow } from '@/components/ui/OptionRow';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import type { MessagePolicy } from '@/domain/messages/messages';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import {
  useSetHiddenFromSearchMutation,
  useUpdateSettingsMutation,
} from '@/hooks/settings/useSettingsMutations';

const POLICY_OPTIONS: { value: MessagePolicy; label: string }[] = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'followees', label: 'Accounts I follow' },
  { value: 'friends', label: 'Friends' },
  { value: 'nobody', label: 'No one' },
];

export function ContactPrivacyScreen(): ReactElement {
  const { settings, isHiddenFromSearch } = useOwnAccount();
  const settingsMutation = useUpdateSettingsMutation();
  const searchMutation = useSetHiddenFromSearchMutation();
  return (
    <Screen>
      <ScreenHeader title="Search and messages" />
      <OfflineBanner detail="Changes need a connection" />
      <ScreenBody>
        <OptionGroup>
          <ToggleRow
            icon="search-outline"
            label="Show me in search"
            description="When this is off, only people with your link can find your journal."
            isOn={!isHiddenFromSearch}
            onChange={(isOn) => searchMutation.mutate(!isOn)}
          />
        </OptionGroup>
        <ChipField
          label="Who can start a conversation"
          options={POLICY_OPTIONS}
          value={settings.messagePolicy}
          onChange={(messagePolicy) => settingsMutation.mutate({ messagePolicy })}
        />
        <Text variant="footnote" color="textSecondary">
          A first message from someone who isn’t a friend waits in Requests. Conversations you already have
          stay open.
        </Text>
      </ScreenBody>
    </Screen>
  );
}
