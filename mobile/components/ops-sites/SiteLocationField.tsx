import { formatCoordinates } from '@relevo/domain/fields/site';
import { formatMetres } from '@relevo/domain/format';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { getCurrentLocation } from '@/device/location';
import { usePostcodeLookup } from '@/hooks/usePostcodeLookup';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { Callout } from '../Callout';
import type { FieldBinding } from '../form/field-binding';
import { FormError } from '../form/FormError';
import { TextField } from '../form/TextField';

export function SiteLocationField(field: FieldBinding<string>): ReactNode {
  const { t, locale } = useText();
  const postcodeLocation = usePostcodeLookup(field.value).data;
  const locationRequest = useMutation({
    mutationFn: getCurrentLocation,
    onSuccess(result) {
      if (result.status === 'located') field.onChange(formatCoordinates(result.position));
    },
  });
  const result = locationRequest.data;
  const position = result?.status === 'located' ? result.position : undefined;
  const status = locationRequest.isError ? 'unavailable' : result?.status;

  function getHint(): string {
    if (!position?.accuracyM || field.value !== formatCoordinates(position))
      return t('opsSites.form.locationHint');
    return t('opsSites.form.locationAccuracy', { distance: formatMetres(position.accuracyM, locale) });
  }

  return (
    <>
      <TextField
        label={t('opsSites.form.location')}
        icon={MapPin}
        placeholder={t('opsSites.form.locationPlaceholder')}
        hint={getHint()}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        {...field}
      />
      {postcodeLocation && (
        <Callout tone="warning" icon={MapPin} title={postcodeLocation.town}>
          {t('opsSites.form.postcodeWarning')}
        </Callout>
      )}
      <Button
        compact
        variant="tinted"
        icon={LocateFixed}
        label={t('opsSites.form.useMyLocation')}
        loading={locationRequest.isPending}
        onPress={locationRequest.mutate}
      />
      {status && status !== 'located' && (
        <FormError
          error={t(
            status === 'denied' ? 'opsSites.form.locationDenied' : 'opsSites.form.locationUnavailable',
          )}
        />
      )}
    </>
  );
}
