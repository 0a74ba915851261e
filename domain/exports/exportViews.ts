export interface ExportView {
  status: 'running' | 'ready' | 'failed';
  itemCount: number;
  exportedCount: number;
  archives: { fileName: string; byteCount: number }[];
  expiresAtMs: number;
}
