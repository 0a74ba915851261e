import { randomUUID } from 'node:crypto';
import { addDays, differenceInMinutes } from 'date-fns';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { deleteExport, getExports, type ExportDocument } from './exportDocuments';
import { getReadyMediaQuery } from './exportTasks';
import type { ExportView } from '@/domain/exports/exportViews';
import { EXPORT_RETENTION_DAYS } from '@/domain/limits';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { createNotFoundError } from '@/functions/src/api/errors';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';
import { signFile } from '@/functions/src/media/signFile';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** Longer than all the attempts at one archive take. */
const STALLED_AFTER_MINUTES = 60;

async function readCurrentExport(
  services: ServerServices,
  accountId: string,
): Promise<ExportDocument | null> {
  const document = (await getExports(services.firestore).doc(accountId).get()).data();
  return document && document.expiresAt.toDate() > services.getCurrentTime() ? document : null;
}

function getStatus({ isReady, updatedAt }: ExportDocument, now: Date): ExportView['status'] {
  if (isReady) return 'ready';
  return differenceInMinutes(now, updatedAt.toDate()) < STALLED_AFTER_MINUTES ? 'running' : 'failed';
}

export const exportsRouter = createRouter({
  getExport: memberProcedure.query(async ({ ctx: { services, callerId } }): Promise<ExportView | null> => {
    const document = await readCurrentExport(services, callerId);
    return (
      document && {
        status: getStatus(document, services.getCurrentTime()),
        itemCount: Math.max(document.itemCount, document.exportedCount),
        exportedCount: document.exportedCount,
        archives: document.archives.map(({ fileName, byteCount }) => ({ fileName, byteCount })),
        expiresAtMs: document.expiresAt.toMillis(),
      }
    );
  }),

  /** Does nothing while an export is running. */
  startExport: memberProcedure.mutation(async ({ ctx: { services, callerId } }) => {
    await new AccessReader(services, callerId).requireOwnerAccess(callerId);
    const now = services.getCurrentTime();
    const previous = await readCurrentExport(services, callerId);
    if (previous && getStatus(previous, now) === 'running') return;

    await deleteExport(services, callerId);
    const exportId = randomUUID();
    await getExports(services.firestore)
      .doc(callerId)
      .set({
        exportId,
        isReady: false,
        itemCount: (await getReadyMediaQuery(services.firestore, callerId).count().get()).data().count,
        exportedCount: 0,
        cursor: null,
        archives: [],
        updatedAt: Timestamp.fromDate(now),
        expiresAt: Timestamp.fromDate(addDays(now, EXPORT_RETENTION_DAYS)),
      });
    await services.taskScheduler.enqueueTask({ type: 'buildExportArchive', accountId: callerId, exportId });
  }),

  getArchiveUrl: memberProcedure
    .input(z.object({ fileName: z.string() }))
    .query(async ({ ctx: { services, callerId }, input }) => {
      const archive = (await readCurrentExport(services, callerId))?.archives.find(
        ({ fileName }) => fileName === input.fileName,
      );
      if (!archive) throw createNotFoundError();
      return (await signFile(services, archive.key)).url;
    }),
});
