import { reloadAppAsync } from 'expo';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '@/hooks/useText';
import { clearSavedAnswers } from '@/state/saved-answers';
import { Button } from '../Button';
import { Body } from '../layout/Body';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

/** Discards the persisted responses first: one that this version cannot render would crash every launch. */
function restartApp(): void {
  clearSavedAnswers();
  void reloadAppAsync();
}

function Recovery(): ReactNode {
  const { t } = useText();
  const { top } = useSafeAreaInsets();
  return (
    <Screen header={<View style={{ height: top }} />}>
      <Body>
        <EmptyState
          icon={LifeBuoy}
          tone="warning"
          title={t('common.crash.title')}
          body={t('common.crash.body')}
        >
          <Button label={t('common.crash.action')} onPress={restartApp} />
        </EmptyState>
      </Body>
    </Screen>
  );
}

/** Shows a way back in place of a blank screen. React itself logs the error. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    return this.state.crashed ? <Recovery /> : this.props.children;
  }
}
