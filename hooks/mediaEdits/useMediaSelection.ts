import { useFocusEffect } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { MAX_SELECTION_SIZE } from '@/domain/limits';
import { SELECTION_LIMIT_MESSAGE } from '@/domain/media/mediaChanges';
import type { MediaView } from '@/domain/media/mediaViews';
import { showToast } from '@/stores/toastStore';

export interface MediaSelection {
  isActive: boolean;
  items: MediaView[];
  isSelected: (mediaId: string) => boolean;
  toggleItem: (mediaId: string) => void;
  startSelection: () => void;
  endSelection: () => void;
}

/** A multi-selection among `media`. An item that leaves the list leaves the selection. */
export function useMediaSelection(media: MediaView[]): MediaSelection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isActive = selectedIds !== null;
  const isSelected = (mediaId: string): boolean => selectedIds?.includes(mediaId) ?? false;
  const items = isActive ? media.filter(({ id }) => isSelected(id)) : [];

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  function toggleItem(mediaId: string): void {
    const otherIds = items.map(({ id }) => id).filter((id) => id !== mediaId);
    if (otherIds.length >= MAX_SELECTION_SIZE) return showToast({ message: SELECTION_LIMIT_MESSAGE });
    void selectionAsync();
    setSelectedIds(isSelected(mediaId) ? otherIds : [...otherIds, mediaId]);
  }

  return {
    isActive,
    items,
    isSelected,
    toggleItem,
    startSelection: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(null),
  };
}
