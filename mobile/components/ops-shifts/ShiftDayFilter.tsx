import { addDays } from '@relevo/domain/calendar-date';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useDeviceDate } from '@/hooks/useDeviceDate';
import { useText } from '@/hooks/useText';
import { Chip } from '../Chip';
import { PickerField } from '../form/PickerField';
import { Strip } from '../layout/Strip';

interface Props {
  date: string | undefined;
  onChange: (date: string | undefined) => void;
}

export function ShiftDayFilter({ date, onChange }: Props): ReactNode {
  const { t } = useText();
  const today = useDeviceDate();
  const [isPickerRequested, setIsPickerRequested] = useState(false);
  const presets = [
    { label: t('opsShifts.list.allDays'), date: undefined },
    { label: t('opsShifts.list.today'), date: today },
    { label: t('opsShifts.list.tomorrow'), date: addDays(today, 1) },
  ];
  const isPickerVisible = isPickerRequested || !presets.some((preset) => preset.date === date);

  function selectPreset(presetDate: string | undefined): void {
    setIsPickerRequested(false);
    onChange(presetDate);
  }

  return (
    <>
      <Strip>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            selected={!isPickerVisible && preset.date === date}
            onPress={() => selectPreset(preset.date)}
          />
        ))}
        <Chip
          label={t('opsShifts.list.otherDay')}
          selected={isPickerVisible}
          onPress={() => setIsPickerRequested(true)}
        />
      </Strip>
      {isPickerVisible && (
        <PickerField
          mode="date"
          icon={Calendar}
          label={t('opsShifts.list.day')}
          value={date ?? ''}
          onChange={onChange}
        />
      )}
    </>
  );
}
