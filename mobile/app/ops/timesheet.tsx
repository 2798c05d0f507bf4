import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TimesheetDetail } from '@/components/timesheets/TimesheetDetail';

export function OpsTimesheetScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const navigation = useNavigation();
  const { id } = route.params;

  function handleApproved(): void {
    // The user may have left this screen while the request was pending.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <TimesheetDetail key={id} bookingId={id} onApproved={handleApproved} />;
}
