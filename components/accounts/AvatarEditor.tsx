import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from './Avatar';
import { LocalImage } from '@/components/media/LocalImage';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { useChangeAvatarMutation, useRemoveAvatarMutation } from '@/hooks/accounts/useProfile';
import { useUploadState } from '@/hooks/uploads/useUploadState';
import { RADII } from '@/lib/theme/metrics';

const AVATAR_SIZE = 96;

export function AvatarEditor(): ReactElement {
  const { profile } = useOwnAccount();
  const changeMutation = useChangeAvatarMutation();
  const removeMutation = useRemoveAvatarMutation();
  const pendingAvatar = useUploadState(({ items, posts }) =>
    [...items.values()]
      .filter((item) => item.status !== 'cancelled' && posts.get(item.postId)?.purpose === 'avatar')
      .at(-1),
  );

  return (
    <View style={styles.container}>
      {pendingAvatar ? (
        <LocalImage media={pendingAvatar} style={styles.preview} />
      ) : (
        <Avatar account={profile} size={AVATAR_SIZE} />
      )}
      <View style={styles.actions}>
        <Button
          label={profile.avatar ? 'Change photo' : 'Add photo'}
          variant="link"
          onPress={changeMutation.mutate}
        />
        {profile.avatar && (
          <Button
            label="Remove"
            variant="link"
            isLoading={removeMutation.isPending}
            onPress={removeMutation.mutate}
          />
        )}
      </View>
      {pendingAvatar && (
        <Text variant="footnote" color={pendingAvatar.failure ? 'danger' : 'textSecondary'} isCentered>
          {pendingAvatar.failure?.message ?? 'Uploading your photo…'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  preview: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: RADII.pill },
  actions: { flexDirection: 'row' },
});
