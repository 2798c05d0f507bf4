import type { OpsSite } from '@relevo/domain/api/ops-sites';
import { accept, type Checked } from '@relevo/domain/fields/checked';
import { validatePostcode } from '@relevo/domain/fields/profile';
import { validateInstructions } from '@relevo/domain/fields/shift';
import {
  formatCoordinates,
  parseCoordinates,
  validateAreaLabel,
  validateSiteAddress,
  validateSiteName,
} from '@relevo/domain/fields/site';
import type { Point } from '@relevo/domain/geo';
import { useState } from 'react';
import { ApiError } from '@/services/api-error';
import { fetchPostcode } from '@/services/profile.service';
import { useSaveSite } from './useOpsSites';
import { useRuledForm, type RuledForm } from './useRuledForm';
import { useText } from './useText';

interface SiteFormValues {
  name: string;
  address: string;
  areaLabel: string;
  /** A ZIP code or a "lat, lng" pair. */
  location: string;
  instructions: string;
}

export function useSiteForm(
  site: OpsSite | undefined,
  onSaved: (site: OpsSite) => void,
): RuledForm<SiteFormValues> {
  const { t } = useText();
  const [originalSite] = useState(site);
  const saveMutation = useSaveSite(originalSite);

  function validateLocation(text: string): Checked<Point | string> {
    // Parsing the rounded text of an unchanged field would move the site and notify its workers.
    if (originalSite && text.trim() === formatCoordinates(originalSite)) return accept(originalSite);
    const postcodeResult = validatePostcode(text);
    return postcodeResult.ok ? postcodeResult : parseCoordinates(text);
  }

  async function resolvePostcode(postcode: string): Promise<Point> {
    const point = await fetchPostcode(postcode);
    if (point) return point;
    const message = t('opsSites.form.unknownPostcode');
    throw new ApiError(404, { code: 'not_found', message, fields: { location: message } });
  }

  return useRuledForm({
    defaults: {
      name: site?.name ?? '',
      address: site?.address ?? '',
      areaLabel: site?.areaLabel ?? '',
      location: site ? formatCoordinates(site) : '',
      instructions: site?.instructions ?? '',
    },
    rules: {
      name: validateSiteName,
      address: validateSiteAddress,
      areaLabel: validateAreaLabel,
      location: validateLocation,
      instructions: validateInstructions,
    },
    async onSubmit({ location, ...fields }) {
      const { lat, lng } = typeof location === 'string' ? await resolvePostcode(location) : location;
      onSaved(await saveMutation.mutateAsync({ ...fields, lat, lng }));
    },
  });
}
