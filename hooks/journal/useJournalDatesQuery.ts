import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '@/hooks/session/useSession';
import type { ApiInputs } from '@/services/api/createApiClient';

export function useJournalDatesQuery(
  input: ApiInputs['media']['listJournalDates'],
): UseQueryResult<string[], unknown> {
  return useQuery(useSession().trpc.media.listJournalDates.queryOptions(input));
}
