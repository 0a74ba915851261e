import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MediaScreenFrame } from '@/components/ui/MediaScreenFrame';
import { QueryFallback, type QueryState } from '@/components/ui/QueryBoundary';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useColors } from '@/hooks/ui/useTheme';

/** The viewer while it has no item to show. */
export function ViewerFallback({ query }: { query: QueryState<unknown> }): ReactElement {
  return (
    <MediaScreenFrame>
      <ScreenHeader dismissal="close" />
      <QueryFallback
        query={query}
        loadingView={
          <ActivityIndicator aria-label="Loading" color={useColors().accent} style={styles.spinner} />
        }
      />
    </MediaScreenFrame>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
