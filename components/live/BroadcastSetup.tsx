import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import type { z } from 'zod';
import { AudiencePicker } from '@/components/audience/AudiencePicker';
import { RoundButton } from '@/components/capture/RoundButton';
import { StatusPill } from '@/components/capture/StatusPill';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { BROADCAST_LEVELS, newBroadcastSchema, type BroadcastValues } from '@/domain/live/broadcasts';
import { createAudience } from '@/domain/visibility/audience';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SPACING } from '@/lib/theme/metrics';

interface BroadcastSetupProps {
  isStarting: boolean;
  error: Error | null;
  submitBroadcast: (values: BroadcastValues) => void;
  controls: ReactNode;
}

export function BroadcastSetup({
  isStarting,
  error,
  submitBroadcast,
  controls,
}: BroadcastSetupProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { defaultAudience } = useOwnAccount().settings;
  const { control, handleSubmit } = useForm<BroadcastValues>({
    resolver: zodResolver(newBroadcastSchema as z.ZodType<BroadcastValues, BroadcastValues>),
    defaultValues: {
      title: '',
      audience: BROADCAST_LEVELS.includes(defaultAudience.privacy)
        ? defaultAudience
        : createAudience('friends'),
    },
  });
  const { field, fieldState } = useController({ control, name: 'audience' });
  const submitForm = handleSubmit(submitBroadcast);
  return (
    <>
      <View style={styles.header}>
        <RoundButton icon="close" label="Close" onPress={navigation.goBack} />
        <View style={styles.controls}>{controls}</View>
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        {isStarting ? (
          <View style={styles.status}>
            <StatusPill text="Connecting…" />
          </View>
        ) : (
          <View style={styles.panel}>
            <FormTextField control={control} name="title" label="Title" placeholder="In the studio" />
            <AudiencePicker
              title="Who can watch"
              audience={field.value}
              levels={BROADCAST_LEVELS}
              note="They are notified when you start."
              onChange={field.onChange}
            />
            {fieldState.error && (
              <Text variant="footnote" color="danger" aria-live="polite">
                {fieldState.error.message}
              </Text>
            )}
            {error && <ErrorNotice error={error} onRetry={submitForm} />}
          </View>
        )}
      </ScrollView>
      <ScreenFooter hasDivider={false}>
        <Button label="Go live" icon="radio-outline" isLoading={isStarting} onPress={submitForm} />
      </ScreenFooter>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.md },
  controls: { flexDirection: 'row', gap: SPACING.sm },
  body: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.lg },
  status: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
}));
