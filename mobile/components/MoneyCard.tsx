import { formatMoney } from '@relevo/domain/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from './Card';
import { Row } from './layout/Row';
import { Text } from './Text';

interface Props {
  label: string;
  cents: number;
  badge?: ReactNode;
  caption?: string;
  children?: ReactNode;
}

export function MoneyCard({ label, cents, badge, caption, children }: Props): ReactNode {
  const { locale } = useText();
  return (
    <Card navy>
      <View>
        <Row spread wrap>
          <Text color={colors.onNavyMuted}>{label}</Text>
          {badge}
        </Row>
        <Text variant="money" color={colors.money}>
          {formatMoney(cents, locale)}
        </Text>
        {caption ? <Text color={colors.onNavyMuted}>{caption}</Text> : null}
      </View>
      {children}
    </Card>
  );
}
