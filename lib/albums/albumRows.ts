import type { AlbumView } from '@/domain/albums/albumViews';

/** Gives each portfolio a row of its own, and pairs the other albums. */
export function createAlbumRows(albums: AlbumView[]): AlbumView[][] {
  const rows: AlbumView[][] = [];
  for (const album of albums) {
    const lastRow = rows.at(-1);
    if (!album.isPortfolio && lastRow?.length === 1 && !lastRow[0]?.isPortfolio) lastRow.push(album);
    else rows.push([album]);
  }
  return rows;
}

/** Moves one album. Portfolios stay above the others wherever it is dropped. */
export function moveAlbum(albums: AlbumView[], fromIndex: number, toIndex: number): AlbumView[] {
  const movedAlbums = [...albums];
  movedAlbums.splice(Math.max(toIndex, 0), 0, ...movedAlbums.splice(fromIndex, 1));
  return [
    ...movedAlbums.filter(({ isPortfolio }) => isPortfolio),
    ...movedAlbums.filter(({ isPortfolio }) => !isPortfolio),
  ];
}
