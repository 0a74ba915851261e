import type { ReactElement } from 'react';
import { TimelineSkeleton } from '@/components/timeline/TimelineSkeleton';
import { Button } from '@/components/ui/Button';
import { QueryFallback, type QueryState } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/ScreenHeader';
import { Wordmark } from '@/components/ui/Wordmark';
import { useSignOutMutation } from '@/hooks/auth/useAuthMutations';

/** Shown until the signed-in account has loaded from the cache or the server. */
export function AccountLoadingScreen({ query }: { query: QueryState<unknown> }): ReactElement {
  const signOutMutation = useSignOutMutation();
  const hasFailed = query.isPaused || Boolean(query.failureReason);
  return (
    <Screen>
      <TopBar
        hasDivider
        title={<Wordmark />}
        actions={hasFailed && <Button label="Sign out" variant="link" onPress={signOutMutation.mutate} />}
      />
      <QueryFallback query={query} loadingView={<TimelineSkeleton />} />
    </Screen>
  );
}
