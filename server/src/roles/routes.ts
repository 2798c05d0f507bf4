import { idParams, pageOf, pageQuery } from '@relevo/domain/api/common';
import {
  queuedVerificationSchema,
  roleSchema,
  verificationDecisionSchema,
  verificationDetailSchema,
  verificationSchema,
} from '@relevo/domain/api/verification';
import { DOCUMENT_CONTENT_TYPES } from '@relevo/domain/documents';
import { buildRoleList } from '@relevo/domain/role-list';
import { z } from 'zod';
import type { Api, Routes } from '../http/routes';
import { decideVerification } from './decide-verification';
import { openDocument } from './open-document';
import { registerUploadRoute } from './upload-route';
import { listPendingVerifications, listUserVerifications, readVerificationDetail } from './verification-view';

/** RFC 8187 forbids the parentheses that `encodeURIComponent` leaves in a sanitized `fileName`. */
function formatContentDisposition(fileName: string): string {
  const encodedName = encodeURIComponent(fileName).replaceAll('(', '%28').replaceAll(')', '%29');
  return `attachment; filename*=UTF-8''${encodedName}`;
}

export const registerRoleRoutes: Routes = (api, ctx) => {
  api.register((uploadApi: Api) => registerUploadRoute(uploadApi, ctx));

  api.get(
    '/roles',
    {
      config: { access: 'account' },
      schema: {
        summary: "List the roles with the caller's verification status",
        response: { 200: pageOf(roleSchema) },
      },
    },
    async ({ viewer, locale }) => {
      const verifications = await listUserVerifications(ctx.db, viewer.user.id);
      return { items: buildRoleList(verifications, locale), nextCursor: null };
    },
  );

  api.get(
    '/documents/:id',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Download a verification document (PDF or JPEG)',
        params: idParams,
        produces: [...DOCUMENT_CONTENT_TYPES],
        response: { 200: z.instanceof(Buffer) },
      },
    },
    async ({ viewer, params }, reply) => {
      const { fileName, contentType, content } = await openDocument(ctx, viewer.user, params.id);
      return reply
        .type(contentType)
        .header('content-disposition', formatContentDisposition(fileName))
        .send(content);
    },
  );

  api.get(
    '/ops/verifications',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'List pending verification requests, oldest first',
        querystring: pageQuery,
        response: { 200: pageOf(queuedVerificationSchema) },
      },
    },
    ({ query }) => listPendingVerifications(ctx.db, query),
  );

  api.get(
    '/ops/verifications/:id',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Get a verification request with its worker',
        params: idParams,
        response: { 200: verificationDetailSchema },
      },
    },
    ({ params }) => readVerificationDetail(ctx.db, params.id),
  );

  api.post(
    '/ops/verifications/:id/decision',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Approve a verification request, or reject it with a reason',
        params: idParams,
        body: verificationDecisionSchema,
        response: { 200: verificationSchema },
      },
    },
    ({ viewer, params, body }) => decideVerification(ctx, viewer.user.id, params.id, body),
  );
};
