import { NavigationContainer } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactElement } from 'react';
import { MemberNavigator } from './MemberNavigator';
import { LINKING } from './linking';
import { useNavigationTheme } from './useNavigationTheme';
import { AccountLoadingScreen } from '@/app/auth/AccountLoadingScreen';
import { ClaimHandleScreen } from '@/app/auth/ClaimHandleScreen';
import { PermissionsPrimerScreen } from '@/app/auth/PermissionsPrimerScreen';
import { Screen } from '@/components/ui/Screen';
import { UploadWakeLock } from '@/components/uploads/UploadWakeLock';
import { OwnAccountContext, useOwnAccountQuery } from '@/hooks/accounts/useOwnAccount';
import { useAccountSession } from '@/hooks/session/useAccountSession';
import { SessionContext } from '@/hooks/session/useSession';
import { useOnboardingStore } from '@/stores/auth/onboardingStore';

function AccountGate(): ReactElement {
  const theme = useNavigationTheme();
  const accountQuery = useOwnAccountQuery();
  const shouldShowPrimer = useOnboardingStore((state) => state.shouldShowPrimer);

  if (shouldShowPrimer) return <PermissionsPrimerScreen />;
  if (accountQuery.data === undefined) return <AccountLoadingScreen query={accountQuery} />;
  if (accountQuery.data === null) return <ClaimHandleScreen />;
  return (
    <OwnAccountContext value={accountQuery.data}>
      <NavigationContainer theme={theme} linking={LINKING}>
        <MemberNavigator />
      </NavigationContainer>
      <UploadWakeLock />
    </OwnAccountContext>
  );
}

export function SignedInRoot({ accountId }: { accountId: string }): ReactElement {
  const session = useAccountSession(accountId);
  if (!session) return <Screen>{null}</Screen>;
  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider
        client={session.queryClient}
        persistOptions={session.queryPersistence.options}
      >
        <AccountGate />
      </PersistQueryClientProvider>
    </SessionContext>
  );
}
