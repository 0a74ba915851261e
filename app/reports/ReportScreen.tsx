import { useState, type ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { useBlockAction } from '@/components/blocks/useBlockAction';
import { Button } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/CheckMark';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/Notice';
import { OptionGroup, OptionRow } from '@/components/ui/OptionRow';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { REPORT_REASONS, reportNoteSchema, type ReportReason } from '@/domain/reports/reports';
import { useReportMutation } from '@/hooks/reports/useReportMutation';

export function ReportScreen({ navigation, route }: MemberScreenProps<'Report'>): ReactElement {
  const { target, account } = route.params;
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState('');
  const reportMutation = useReportMutation();
  const blockAction = useBlockAction(account, () => navigation.popToTop());
  const noteError = reportNoteSchema.safeParse(note).error?.issues[0]?.message;
  const sendReport = (): void => void (reason && reportMutation.mutate({ target, reason, note }));

  if (reportMutation.isSuccess) {
    return (
      <Screen>
        <ScreenHeader title="Report" dismissal="close" />
        <EmptyState
          icon="shield-checkmark-outline"
          title="Thank you for telling us"
          message={`You can also block ${account.displayName}. ${blockAction.confirmation?.message}`}
        />
        <ScreenFooter hasDivider={false}>
          <Button label={`Block ${account.displayName}`} variant="danger" onPress={blockAction.onPress} />
          <Button label="Done" variant="secondary" onPress={navigation.goBack} />
        </ScreenFooter>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Report" dismissal="close" />
      <ScreenBody>
        <Text color="textSecondary">{`What is wrong? Moderators get a copy of what you report. ${account.displayName} is not told.`}</Text>
        <OptionGroup>
          {(Object.keys(REPORT_REASONS) as ReportReason[]).map((option) => (
            <OptionRow
              key={option}
              label={REPORT_REASONS[option]}
              isChecked={option === reason}
              accessory={<CheckMark isChecked={option === reason} />}
              onPress={() => setReason(option)}
            />
          ))}
        </OptionGroup>
        <TextField
          label="Anything to add?"
          placeholder="Optional"
          multiline
          value={note}
          onChangeText={setNote}
          errorMessage={noteError}
        />
      </ScreenBody>
      <ScreenFooter>
        {reportMutation.isError && <ErrorNotice error={reportMutation.error} onRetry={sendReport} />}
        <Button
          label="Send report"
          isDisabled={!reason || noteError !== undefined}
          isLoading={reportMutation.isPending}
          onPress={sendReport}
        />
      </ScreenFooter>
    </Screen>
  );
}
