import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { REGIONAL_LOCALE } from '@relevo/domain/wording';
import { lightFormat } from 'date-fns/lightFormat';
import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { ChooserField } from './ChooserField';
import type { PickerProps } from './field-binding';
import { pickedText } from './picked-text';

// The picker works in the device's zone. Noon, and a day with no clock change, keep that from moving a value.
const toDate = (mode: PickerProps['mode'], value: string): Date =>
  new Date(mode === 'date' ? `${value}T12:00:00` : `2000-01-15T${value}:00`);

export function PickerField(props: PickerProps): ReactNode {
  const { mode, label, value, onChange, min, max, openAt, inputRef } = props;
  const { t, locale } = useText();
  const [spun, setSpun] = useState<Date>();
  const limits = {
    minimumDate: min ? new Date(`${min}T00:00:00`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59:59`) : undefined,
  };

  function choose(picked: Date): void {
    setSpun(undefined);
    onChange(lightFormat(picked, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));
  }

  function open(): void {
    Keyboard.dismiss();
    const shown = value || openAt || min;
    const start = shown ? toDate(mode, shown) : new Date();
    if (Platform.OS !== 'android') return setSpun(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      ...limits,
      startOnYearSelection: Boolean(openAt),
      onValueChange: (_event, picked) => choose(picked),
    });
  }

  useImperativeHandle(inputRef, () => ({ focus: open }));

  return (
    <>
      <ChooserField {...props} text={pickedText(props, locale)} onOpen={open} />
      {spun && (
        <Sheet
          title={label}
          onClose={() => setSpun(undefined)}
          footer={<Button label={t('common.done')} onPress={() => choose(spun)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="light"
            locale={REGIONAL_LOCALE[locale]}
            value={spun}
            onValueChange={(_event, picked) => setSpun(picked)}
            style={styles.wheels}
            {...limits}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
