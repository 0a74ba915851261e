import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EngagementBar } from './EngagementBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { MediaWithOwner } from '@/domain/media/mediaViews';
import { useEngagementQuery } from '@/hooks/engagement/useEngagement';
import { useSession } from '@/hooks/session/useSession';
import { SIZES } from '@/lib/theme/metrics';

/** It keeps its height while it loads, so the details above it do not jump. */
export function ViewerEngagementBar({ media, owner }: MediaWithOwner): ReactElement {
  const navigation = useNavigation();
  const isOwner = useSession().accountId === owner.id;
  const engagement = useEngagementQuery(media.id).data;
  const reportButton = !isOwner && (
    <IconButton
      icon="flag-outline"
      label="Report"
      onPress={() =>
        navigation.navigate('Report', { target: { type: 'media', id: media.id }, account: owner })
      }
    />
  );
  if (!engagement) return <View style={styles.placeholder}>{reportButton}</View>;
  return (
    <EngagementBar media={media} owner={owner} engagement={engagement}>
      {reportButton}
      {isOwner && engagement.likeCount > 0 && (
        <Button
          label="Who liked"
          variant="link"
          onPress={() => navigation.navigate('Likers', { mediaId: media.id })}
        />
      )}
    </EngagementBar>
  );
}

const styles = StyleSheet.create({ placeholder: { minHeight: SIZES.touchTarget, alignItems: 'flex-end' } });
