import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SPACING } from '@/lib/theme/metrics';

export function AvatarStack({ accounts }: { accounts: AccountSummary[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {accounts.map((account) => (
        <View key={account.id} style={styles.ring}>
          <Avatar account={account} size={SPACING.xl} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { flexDirection: 'row', paddingLeft: SPACING.md },
  ring: { marginLeft: -SPACING.md, borderWidth: 2, borderRadius: RADII.pill, borderColor: colors.background },
}));
