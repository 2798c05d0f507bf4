import multipart from '@fastify/multipart';
import { idParams, pageOf, pageQuery } from '@relevo/domain/api/common';
import {
  queuedVerificationSchema,
  roleSchema,
  verificationDecisionSchema,
  verificationDetailSchema,
  verificationRequestSchema,
  verificationSchema,
} from '@relevo/domain/api/verification';
import { DOCUMENT_CONTENT_TYPES } from '@relevo/domain/documents';
import { buildRoleList } from '@relevo/domain/role-list';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { decideVerification } from './decide-verification';
import { openDocument } from './open-document';
import { parseVerificationUpload } from './parse-upload';
import { submitVerification } from './submit-verification';
import { listPendingVerifications, listUserVerifications, readVerificationDetail } from './verification-view';

export const registerRoleRoutes: Routes = (api, ctx) => {
  // `parseVerificationUpload` reports an oversized file itself, with the file's name.
  api.register(multipart, { throwFileSizeLimit: false });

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

  api.post(
    '/verifications',
    {
      config: { access: 'worker' },
      preValidation: parseVerificationUpload,
      schema: {
        summary: 'Request verification for a role',
        consumes: ['multipart/form-data'],
        body: verificationRequestSchema,
        response: { 200: verificationSchema },
      },
    },
    ({ viewer, body }) => submitVerification(ctx, viewer.user.id, body),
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
        .header('content-disposition', `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`)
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
