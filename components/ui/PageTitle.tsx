import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING } from '@/lib/theme/metrics';

export function PageTitle({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textSecondary">{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs, marginBottom: SPACING.sm } });
