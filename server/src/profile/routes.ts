import {
  postcodeLocationSchema,
  postcodeParamsSchema,
  profileUpdateSchema,
} from '@relevo/domain/api/profile';
import { user } from '@relevo/domain/api/user';
import { UNKNOWN_POSTCODE_MESSAGE } from '@relevo/domain/fields/profile';
import { Refusal } from '@relevo/domain/refusal';
import type { Routes } from '../http/routes';
import { findPostcode } from './postcodes';
import { updateProfile } from './update-profile';

export const registerProfileRoutes: Routes = (api, ctx) => {
  api.patch(
    '/me',
    {
      config: { access: 'account' },
      schema: { summary: 'Update profile fields', body: profileUpdateSchema, response: { 200: user } },
    },
    ({ viewer, body }) => updateProfile(ctx, viewer, body),
  );

  api.get(
    '/postcodes/:postcode',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Get the town and coordinates of a ZIP code',
        params: postcodeParamsSchema,
        response: { 200: postcodeLocationSchema },
      },
    },
    async ({ params }) => {
      const location = findPostcode(params.postcode);
      if (!location) throw new Refusal(404, 'not_found', UNKNOWN_POSTCODE_MESSAGE);
      return location;
    },
  );
};
