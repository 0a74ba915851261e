import { createHash } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { readEvidence } from './readEvidence';
import { reportSchema } from '@/domain/reports/reports';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { createNotFoundError } from '@/functions/src/api/errors';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';
import { countRequest } from '@/functions/src/rateLimits/countRequest';

export const reportsRouter = createRouter({
  /** Files a report in the moderation queue, with a snapshot and a copy of the file that outlast the content. */
  fileReport: memberProcedure
    .input(reportSchema)
    .mutation(async ({ ctx: { services, callerId }, input: { target, reason, note } }) => {
      const reader = new AccessReader(services, callerId);
      const evidence = await readEvidence(reader, target);
      if (!evidence) throw createNotFoundError();
      const { account } = await reader.requireOwnerAccess(evidence.reportedAccountId);

      // A retry has the same id, so it cannot file twice or replace the snapshot.
      const reportId = createHash('sha256')
        .update(JSON.stringify([callerId, target, reason, note, evidence]))
        .digest('hex');
      const reportRef = services.firestore.collection('reports').doc(reportId);
      if ((await reportRef.get()).exists) return;
      await countRequest(services, callerId, 'report');

      const fileKey = evidence.fileKey && `reports/${reportId}/file`;
      if (evidence.fileKey && fileKey) await services.objectStore.copyObject(evidence.fileKey, fileKey);
      await reportRef.set({
        reporterId: callerId,
        reportedAccountId: evidence.reportedAccountId,
        targetType: target.type,
        targetId: target.id,
        target,
        reason,
        note,
        snapshot: { handle: account.handle, text: evidence.text, fileKey },
        status: 'open',
        createdAt: Timestamp.fromDate(services.getCurrentTime()),
      });
    }),
});
