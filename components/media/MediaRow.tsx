import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dimensions } from '@/lib/layout/dimensions';
import type { JustifiedRow } from '@/lib/layout/justifiedRows';
import { SIZES } from '@/lib/theme/metrics';

interface MediaRowProps<Item> {
  row: JustifiedRow<Item>;
  renderTile: (item: Item, size: Dimensions) => ReactElement;
  isCentered?: boolean;
}

export function MediaRow<Item>({ row, renderTile, isCentered }: MediaRowProps<Item>): ReactElement {
  return (
    <View style={[styles.row, isCentered && styles.centeredRow]}>
      {/* Index keys let a recycled row reuse its tiles. */}
      {row.tiles.map(({ item, width }, index) => (
        <Fragment key={index}>{renderTile(item, { width, height: row.height })}</Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SIZES.mediaGap, paddingBottom: SIZES.mediaGap },
  centeredRow: { justifyContent: 'center' },
});
