import type { ReactNode } from 'react';
import { itemsOf } from '@/hooks/usePages';
import { usePastBookings } from '@/hooks/usePastBookings';
import { PastBookingCard } from '../attendance/PastBookingCard';
import { PagedList } from '../layout/PagedList';
import { EmptyBookings } from './EmptyBookings';

export function PastList(): ReactNode {
  const query = usePastBookings();
  return (
    <PagedList
      query={query}
      rows={itemsOf(query.data)}
      renderRow={(booking) => <PastBookingCard booking={booking} />}
      empty={<EmptyBookings tab="past" />}
    />
  );
}
