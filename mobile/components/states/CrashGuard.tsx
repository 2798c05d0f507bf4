import { reloadAppAsync } from 'expo';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, type ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { Body } from '../layout/Body';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

function Recovery(): ReactNode {
  const { t } = useText();
  return (
    <Screen>
      <Body>
        <EmptyState
          icon={LifeBuoy}
          tone="warning"
          title={t('common.crash.title')}
          body={t('common.crash.body')}
        >
          <Button label={t('common.crash.action')} onPress={() => void reloadAppAsync()} />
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
