import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';
import { getErrorMessage } from '@/services/api/apiErrors';
import { openAppSettings } from '@/services/permissions/openAppSettings';

interface NoticeProps {
  icon: IconName;
  /** Replaces the icon. */
  picture?: ReactNode;
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** An inline note. */
export function Notice({ icon, picture, message, isError, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View role={isError ? 'alert' : undefined} style={[styles.notice, isError && styles.errorNotice]}>
      {picture ?? <Icon name={icon} color={isError ? 'danger' : 'accentText'} />}
      <Text variant="footnote" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="link" isCompact style={styles.action} />}
    </View>
  );
}

/** A failed request, beside the input that is kept. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactElement {
  return (
    <Notice
      icon="alert-circle-outline"
      isError
      message={getErrorMessage(error)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}

export function PermissionNotice({ message }: { message: string }): ReactElement {
  return (
    <Notice
      icon="lock-closed-outline"
      message={message}
      action={{ label: 'Open Settings', onPress: openAppSettings }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    // With large text, the action goes under the message.
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.accentSurface,
  },
  errorNotice: { backgroundColor: colors.dangerSurface },
  message: { flexGrow: 1, flexBasis: '40%', paddingVertical: SPACING.md },
  action: { marginLeft: 'auto', paddingHorizontal: 0 },
}));
