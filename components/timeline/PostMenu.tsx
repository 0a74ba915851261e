import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBlockAction } from '@/components/blocks/useBlockAction';
import { useReportAction } from '@/components/reports/useReportAction';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { getMediaLink } from '@/domain/links/appLinks';
import type { MediaWithOwner } from '@/domain/media/mediaViews';
import { copyLink } from '@/hooks/links/copyLink';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { SPACING } from '@/lib/theme/metrics';

export function PostMenu({ media, owner }: MediaWithOwner): ReactElement {
  const menu = useDisclosure();
  const reportAction = useReportAction({ type: 'media', id: media.id }, owner);
  const blockAction = useBlockAction(owner);
  const copyAction: SheetAction = {
    label: 'Copy link',
    icon: 'link-outline',
    onPress: () => copyLink(getMediaLink(media.id)),
  };
  return (
    <View style={styles.menu}>
      <IconButton
        icon="ellipsis-horizontal"
        label="Post options"
        size="md"
        color="textSecondary"
        onPress={menu.onOpen}
      />
      <ActionSheet
        {...menu}
        actions={media.ownerDetails ? [copyAction] : [copyAction, reportAction, blockAction]}
      />
    </View>
  );
}

// The icon, not its touch target, lines up with the margin.
const styles = StyleSheet.create({ menu: { marginLeft: -SPACING.sm, marginRight: -SPACING.md } });
