import { useRef, useState, type ReactNode, type TouchEvent } from 'react';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';
import { colors } from '@/constants/theme';
import { useText } from '@/hooks/useText';

const TRIGGER_PX = 56;
const FRAME = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

/** React Native's own control does nothing in a browser. The scroll view hands itself in as `children`. */
export function PullControl({ refreshing, onRefresh, children }: RefreshControlProps): ReactNode {
  const { t } = useText();
  const startY = useRef<number | undefined>(undefined);
  const [pull, setPull] = useState(0);

  function begin({ currentTarget, touches }: TouchEvent): void {
    startY.current = currentTarget.lastElementChild?.scrollTop === 0 ? touches[0]?.clientY : undefined;
  }

  function drag({ touches }: TouchEvent): void {
    if (startY.current === undefined || !touches[0]) return;
    setPull(Math.min(TRIGGER_PX, Math.max(0, (touches[0].clientY - startY.current) / 2)));
  }

  function release(): void {
    if (pull === TRIGGER_PX) onRefresh?.();
    setPull(0);
  }

  const height = refreshing ? TRIGGER_PX : pull;
  return (
    <div
      style={FRAME}
      onTouchStart={begin}
      onTouchMove={drag}
      onTouchEnd={release}
      onTouchCancel={() => setPull(0)}
    >
      {height > 0 && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.navy}
          style={{ height, opacity: height / TRIGGER_PX }}
        />
      )}
      {children}
    </div>
  );
}
