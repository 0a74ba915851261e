import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { SPACING } from '@/lib/theme/metrics';

export function SharerLine({ sharer }: { sharer: AccountSummary }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name="paper-plane-outline" size="sm" color="textSecondary" />
      <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.text}>
        {`${sharer.displayName} shared this with you`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  text: { flex: 1 },
});
