import type { PayLine } from '@relevo/domain/api/payouts';
import { capitalised, formatDuration, formatInstant, formatMoney } from '@relevo/domain/format';
import { ROLES } from '@relevo/domain/roles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, tones } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Row } from '../layout/Row';
import { SectionTitle } from '../SectionTitle';
import { RoleTile } from '../shift/RoleTile';
import { Text } from '../Text';
import { TitleRow } from '../TitleRow';

function PayLineCard({ line, onPress }: { line: PayLine; onPress: () => void }): ReactNode {
  const { t, locale } = useText();
  const { roleId, site, startAt, rateCents } = line.shift;
  const date = capitalised(formatInstant(startAt, site.timeZone, 'day', locale));
  const rate = t('common.perHour', { rate: formatMoney(rateCents, locale) });
  const minutesSign = line.minutes < 0 ? '-' : '';
  return (
    <Card onPress={onPress}>
      <TitleRow lead={<RoleTile roleId={roleId} />} title={ROLES[roleId].name[locale]} subtitle={site.name} />
      <Row spread wrap>
        <View>
          <Text variant="label">
            {line.kind === 'correction' ? t('earnings.payout.correction', { date }) : date}
          </Text>
          <Text variant="caption" muted>
            {`${minutesSign}${formatDuration(Math.abs(line.minutes))} × ${rate}`}
          </Text>
        </View>
        <Text variant="amount" color={line.amountCents < 0 ? tones.bad.ink : colors.navy}>
          {formatMoney(line.amountCents, locale)}
        </Text>
      </Row>
    </Card>
  );
}

interface Props {
  lines: PayLine[];
  onOpenBooking: (bookingId: string) => void;
}

export function PayLineList({ lines, onOpenBooking }: Props): ReactNode {
  const { t } = useText();
  return (
    <>
      <SectionTitle>{t('earnings.payout.shifts')}</SectionTitle>
      {lines.map((line) => (
        <PayLineCard key={line.id} line={line} onPress={() => onOpenBooking(line.bookingId)} />
      ))}
    </>
  );
}
