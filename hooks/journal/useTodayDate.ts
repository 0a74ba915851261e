import { format } from 'date-fns';
import { getJournalDate, isValidTimeZone } from '@/domain/journal/journalDate';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';

/** Today's date in the signed-in member's time zone, or on the phone's clock if its Intl lacks that zone. */
export function useTodayDate(): string {
  const { timeZone } = useOwnAccount().settings;
  const now = new Date();
  return isValidTimeZone(timeZone) ? getJournalDate(now, timeZone) : format(now, 'yyyy-MM-dd');
}
