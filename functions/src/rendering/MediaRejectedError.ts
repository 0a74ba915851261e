import type { RejectionReason } from '@/domain/media/mediaFailures';

/** The file itself is at fault, so processing it again cannot succeed. */
export class MediaRejectedError extends Error {
  constructor(
    readonly reason: RejectionReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
