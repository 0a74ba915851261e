import { useNavigation } from '@react-navigation/native';
import { useDraftAlbum } from './useDraftAlbum';
import type { AlbumView } from '@/domain/albums/albumViews';
import { getAlbumReference } from '@/hooks/albums/useAlbumQueries';

/** Returns a function that opens Compose with `album` as the draft's album. */
export function useComposeInAlbum(album: AlbumView): () => void {
  const navigation = useNavigation();
  const { selectAlbum } = useDraftAlbum();
  return () => {
    selectAlbum(getAlbumReference(album));
    navigation.navigate('Compose');
  };
}
