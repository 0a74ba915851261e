import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { LocalImage } from '@/components/media/LocalImage';
import { AltTextField } from '@/components/mediaEdits/AltTextField';
import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { captionSchema } from '@/domain/media/mediaSchemas';
import { useDraftActions, useDraftItems } from '@/hooks/compose/useDraft';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { RADII, SPACING } from '@/lib/theme/metrics';
import type { LocalMedia } from '@/stores/uploads/localMedia';

const THUMBNAIL_SIZE = 72;

/** `itemNumber` is null for a draft's only item, whose caption is the post's. */
function ItemTextFields({ item, itemNumber }: { item: LocalMedia; itemNumber: number | null }): ReactElement {
  const { updateItemTexts } = useDraftActions();
  const { caption = '', altText = '' } = item;
  const labelSuffix = itemNumber === null ? '' : ` for item ${itemNumber}`;
  return (
    <View style={styles.item}>
      <LocalImage media={item} style={styles.thumbnail} />
      <View style={styles.fields}>
        {(itemNumber !== null || caption !== '') && (
          <TextField
            label={`Caption${labelSuffix}`}
            placeholder="Same as the post"
            errorMessage={captionSchema.safeParse(caption).error?.issues[0]?.message}
            value={caption}
            onChangeText={(text) => updateItemTexts(item.id, { caption: text })}
          />
        )}
        <AltTextField
          label={`Alt text${labelSuffix}`}
          altText={altText}
          onChange={(text) => updateItemTexts(item.id, { altText: text })}
        />
      </View>
    </View>
  );
}

export function ItemTextsRow(): ReactElement {
  const items = useDraftItems();
  const sheet = useDisclosure();
  const hasSeveralItems = items.length > 1;
  const label = hasSeveralItems ? 'Captions and alt text' : 'Alt text';
  const describedCount = items.filter(({ caption, altText }) => caption || altText).length;
  return (
    <>
      <OptionRow
        icon="text-outline"
        label={label}
        value={describedCount > 0 ? `${describedCount} of ${items.length}` : 'None'}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} title={label} isTall={hasSeveralItems}>
        <FlatList
          data={items}
          renderItem={({ item, index }) => (
            <ItemTextFields item={item} itemNumber={hasSeveralItems ? index + 1 : null} />
          )}
          keyboardShouldPersistTaps="handled"
          removeClippedSubviews={false}
          contentContainerStyle={styles.list}
        />
        <Button label="Done" onPress={sheet.onClose} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xl },
  item: { flexDirection: 'row', gap: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.control },
  fields: { flex: 1, gap: SPACING.md },
});
