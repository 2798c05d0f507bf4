import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { Tappable } from '../Tappable';
import { TitleRow } from '../TitleRow';
import type { FieldBinding } from './field-binding';

interface Props extends FieldBinding<boolean> {
  title: string;
  subtitle?: string;
  lead?: ReactNode;
}

/** The whole row is the switch, so that its target is larger than the knob. */
export function SwitchRow({ title, subtitle, lead, value, onChange }: Props): ReactNode {
  return (
    <Tappable role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <TitleRow
        lead={lead}
        title={title}
        subtitle={subtitle}
        trailing={
          <View style={[styles.track, value && styles.on]}>
            <View style={styles.knob} />
          </View>
        }
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: radii.round, backgroundColor: colors.fieldBorder },
  on: { alignItems: 'flex-end', backgroundColor: colors.navy },
  knob: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.card },
});
