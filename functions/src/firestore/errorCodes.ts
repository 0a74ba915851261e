import type { GrpcStatus } from 'firebase-admin/firestore';

export function hasGrpcStatus(error: unknown, ...statuses: GrpcStatus[]): boolean {
  return statuses.some((status) => (error as { code?: unknown } | null)?.code === status);
}
