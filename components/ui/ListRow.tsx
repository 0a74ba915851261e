import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING } from '@/lib/theme/metrics';

export interface ListRowProps {
  picture: ReactNode;
  label: string;
  detail: string;
}

/** A picture, two lines of text and an accessory. Wrap it to make it a control. */
export function ListRow({
  picture,
  label,
  detail,
  children,
}: ListRowProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {picture}
      <View style={styles.labels}>
        <Text weight="semibold" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  labels: { flex: 1 },
});
