import multipart from '@fastify/multipart';
import { verificationRequestSchema, verificationSchema } from '@relevo/domain/api/verification';
import type { Context } from '../context';
import type { Api } from '../http/routes';
import { parseVerificationUpload } from './parse-upload';
import { submitVerification } from './submit-verification';

const MAX_UPLOADS_PER_MINUTE = 60;

/** `api` must be a scope of its own: any other route with the multipart parser would read a form as no body. */
export async function registerUploadRoute(api: Api, ctx: Context): Promise<void> {
  // `parseVerificationUpload` reports an oversized file itself, with the file's name.
  await api.register(multipart, { throwFileSizeLimit: false });

  api.post(
    '/verifications',
    {
      config: { access: 'worker', rateLimit: { max: MAX_UPLOADS_PER_MINUTE } },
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
}
