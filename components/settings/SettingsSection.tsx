import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionGroup } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/lib/theme/metrics';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <OptionGroup>{children}</OptionGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
