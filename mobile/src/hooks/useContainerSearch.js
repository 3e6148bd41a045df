import { searchVisits } from '@tallyshed/domain/search';
import { useMemo } from 'react';
import { containerList } from '../services/containers.js';
import { usePages, useSettled } from './useServer';
import { useStationTime } from './useStation';
import { useVisits } from './useVisits';

/**
 * Visits that match a search and the list's filters. Those on the device come at once; the server's history follows,
 * page by page. `pages` is null when there is no history to ask for, and `settled` says that the answer is final.
 */
export function useContainerSearch(typed, { status, loadType, from, to, deliveredFrom } = {}, wanted = true) {
  const [visits, time] = [useVisits(), useStationTime()];
  const q = useSettled(wanted ? typed.trim() : null);
  const hasHistory = wanted && (!status || status === 'DELIVERED');
  const typing = q !== typed.trim();
  const pages = usePages(
    hasHistory && q !== null && containerList({ status: 'DELIVERED', loadType, from, to, deliveredFrom, q }),
  );

  const filtered = useMemo(() => {
    const deliveredSince = deliveredFrom && time.startOfDay(deliveredFrom);
    return visits.filter(
      (visit) =>
        (!status || visit.status === status) &&
        (!loadType || visit.loadType === loadType) &&
        (!from || visit.arrivalDate >= from) &&
        (!to || visit.arrivalDate <= to) &&
        (!deliveredSince || visit.deliveredAt >= deliveredSince),
    );
  }, [visits, time, status, loadType, from, to, deliveredFrom]);

  const history = hasHistory && !typing ? pages.items : undefined;
  const items = useMemo(() => {
    if (!wanted) return [];
    const onDevice = history && new Set(visits.map(({ id }) => id));
    return [...searchVisits(filtered, typed), ...(history?.filter(({ id }) => !onDevice.has(id)) ?? [])];
  }, [wanted, visits, filtered, typed, history]);

  return {
    items,
    pages: hasHistory ? { ...pages, items: history } : null,
    settled: !hasHistory || Boolean(history || (!typing && pages.problem)),
  };
}
