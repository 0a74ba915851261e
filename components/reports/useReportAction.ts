import { useNavigation } from '@react-navigation/native';
import type { SheetAction } from '@/components/ui/ActionSheet';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import type { ReportTarget } from '@/domain/reports/reports';

/** The Report entry of a menu. `account` made the content. */
export function useReportAction(target: ReportTarget, account: AccountSummary): SheetAction {
  const navigation = useNavigation();
  return {
    label: 'Report',
    icon: 'flag-outline',
    onPress: () => navigation.navigate('Report', { target, account }),
  };
}
