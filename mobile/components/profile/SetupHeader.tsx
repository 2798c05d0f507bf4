import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { StackHeader } from '../layout/StackHeader';

const STEP_COUNT = 2;

interface Props {
  title: string;
  step: 1 | 2;
  onBack?: () => void;
}

export function SetupHeader({ title, step, onBack }: Props): ReactNode {
  const { t } = useText();
  return (
    <>
      <StackHeader
        title={title}
        subtitle={t('profile.setupStep', { step, stepCount: STEP_COUNT })}
        onBack={onBack}
      />
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${(step / STEP_COUNT) * 100}%` }]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  track: { marginTop: -1, backgroundColor: colors.line },
  progress: { height: 3, backgroundColor: colors.navy },
});
