import type { ReactElement } from 'react';
import { AudiencePicker } from '@/components/audience/AudiencePicker';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { PRIVACY_LEVELS } from '@/domain/visibility/audience';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { useUpdateSettingsMutation } from '@/hooks/settings/useSettingsMutations';

export function DefaultAudienceScreen(): ReactElement {
  const settingsMutation = useUpdateSettingsMutation();
  return (
    <Screen>
      <ScreenHeader title="Default privacy" />
      <OfflineBanner detail="Changes need a connection" />
      <ScreenBody>
        <AudiencePicker
          title="Who can see a new post"
          levels={PRIVACY_LEVELS}
          audience={useOwnAccount().settings.defaultAudience}
          onChange={(defaultAudience) => settingsMutation.mutate({ defaultAudience })}
        />
        <Text variant="footnote" color="textSecondary">
          You can choose another audience for each post. What you have already posted does not change.
        </Text>
      </ScreenBody>
    </Screen>
  );
}
