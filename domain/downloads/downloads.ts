export type DownloadView =
  { status: 'preparing' } | { status: 'failed' } | { status: 'ready'; url: string; fileName: string };
