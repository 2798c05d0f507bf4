import { MAX_RADIUS_KM, MIN_RADIUS_KM, UNKNOWN_POSTCODE_MESSAGE } from '@relevo/domain/fields/profile';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePostcodeLookup } from '@/hooks/usePostcodeLookup';
import { useText } from '@/hooks/useText';
import { Field } from '../form/Field';
import type { FieldBinding } from '../form/field-binding';
import { Slider } from '../form/Slider';
import { TextField } from '../form/TextField';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { RadiusPreview } from './RadiusPreview';

interface Props {
  postcode: FieldBinding<string>;
  radius: FieldBinding<number>;
}

/** The ZIP code with its town, and the travel radius with the shifts that it covers. */
export function HomeAreaFields({ postcode, radius }: Props): ReactNode {
  const { t, locale } = useText();
  const lookup = usePostcodeLookup(postcode.value);
  const home = lookup.data ?? undefined;
  const lookupError = lookup.data === null ? UNKNOWN_POSTCODE_MESSAGE[locale] : undefined;
  const radiusText = t('profile.radiusValue', { radiusKm: radius.value });
  useAnnouncement(home?.town);

  return (
    <>
      <TextField
        {...postcode}
        error={postcode.error ?? lookupError}
        label={t('profile.postcode')}
        icon={MapPin}
        inputMode="numeric"
        autoComplete="postal-code"
        trailing={
          <View aria-live="polite" style={styles.town}>
            {lookup.isLoading && <ActivityIndicator aria-hidden color={colors.navy} />}
            {home && <Pill tone="good" icon={Check} label={home.town} />}
          </View>
        }
      />
      <Field
        label={t('profile.radius')}
        aside={
          <Text variant="rowTitle" color={colors.navy}>
            {radiusText}
          </Text>
        }
      >
        <Slider
          label={t('profile.radius')}
          min={MIN_RADIUS_KM}
          max={MAX_RADIUS_KM}
          value={radius.value}
          valueText={radiusText}
          onChange={radius.onChange}
        />
        {!lookup.isError && <RadiusPreview home={home} radiusKm={radius.value} />}
      </Field>
    </>
  );
}

const styles = StyleSheet.create({ town: { maxWidth: '56%' } });
