import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { DateTimeField } from './DateTimeField';
import { CityField } from '@/components/cities/CityField';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { EventValues } from '@/domain/events/eventSchemas';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { getShiftedEnd } from '@/lib/events/stopValues';
import { RADII, SPACING } from '@/lib/theme/metrics';

interface StopFieldsProps {
  control: Control<EventValues>;
  index: number;
  title: string;
  /** Absent for an event's only stop. */
  onRemove?: () => void;
}

export function StopFields({ control, index, title, onRemove }: StopFieldsProps): ReactElement {
  const styles = useStyles();
  const city = useController({
    control,
    name: `stops.${index}.city`,
    rules: { deps: [`stops.${index}.start`, `stops.${index}.end`] },
  });
  const start = useController({ control, name: `stops.${index}.start` });
  const end = useController({ control, name: `stops.${index}.end` });

  function changeStart(nextStart: string): void {
    const nextEnd = getShiftedEnd({ start: start.field.value, end: end.field.value }, nextStart);
    start.field.onChange(nextStart);
    end.field.onChange(nextEnd);
  }

  return (
    <View testID="event-stop" style={styles.card}>
      <View style={styles.header}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            size="md"
            color="textSecondary"
            label={`Remove ${title.toLowerCase()}`}
            onPress={onRemove}
          />
        )}
      </View>
      <CityField
        city={city.field.value}
        onChange={city.field.onChange}
        errorMessage={city.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name={`stops.${index}.venue`}
        label="Venue"
        placeholder="A place or an address"
      />
      <DateTimeField
        label="Start"
        localTime={start.field.value}
        onChange={changeStart}
        errorMessage={start.fieldState.error?.message}
      />
      <DateTimeField
        label="End"
        localTime={end.field.value}
        onChange={end.field.onChange}
        errorMessage={end.fieldState.error?.message}
      />
      <Text
        variant="footnote"
        color="textSecondary"
      >{`Times are local to ${city.field.value?.name ?? 'the city'}.`}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
