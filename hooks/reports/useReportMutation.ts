import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Report } from '@/domain/reports/reports';
import { useSession } from '@/hooks/session/useSession';

export function useReportMutation(): UseMutationResult<void, Error, Report> {
  const { api } = useSession();
  return useMutation({ mutationFn: (report) => api.reports.fileReport.mutate(report) });
}
