import { HOME_COUNTS } from '@tallyshed/domain/worklists';
import { useMemo } from 'react';
import { useStationTime, useToday } from './useStation';
import { useVisits } from './useVisits';

export const WORKLISTS = {
  ...HOME_COUNTS,
  requests: { label: 'Delivery requests', includes: (visit) => Boolean(visit.deliveryRequest) },
};

/** The visits in each of Home's lists. */
export function useWorklists() {
  const visits = useVisits();
  const dayStart = useStationTime().startOfDay(useToday());
  return useMemo(() => {
    const lists = Object.entries(WORKLISTS).map(([name, { includes }]) => [
      name,
      visits.filter((visit) => includes(visit, dayStart)),
    ]);
    const found = Object.fromEntries(lists);
    found.requests.sort((a, b) => Date.parse(a.deliveryRequest.date) - Date.parse(b.deliveryRequest.date));
    return found;
  }, [visits, dayStart]);
}
