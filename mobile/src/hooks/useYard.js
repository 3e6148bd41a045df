import { endsInSlot } from '@tallyshed/domain/movements';
import { ascendingBy } from '@tallyshed/domain/worklists';
import { occupancyOf, suggestedSlotOf } from '@tallyshed/domain/yard';
import { useMemo } from 'react';
import { useSetup } from './useStation';
import { useVisits } from './useVisits';

/** The boxes in each slot, leaving out the one that is about to move. */
export function useOccupancy(movingId) {
  const visits = useVisits();
  return useMemo(() => occupancyOf(visits.filter(({ id }) => id !== movingId)), [visits, movingId]);
}

/** What a movement of each type most likely says for this box, so that the usual one needs no typing. */
export function useMovementDefaults(visit) {
  const [visits, occupancy, { blocks, lists }] = [useVisits(), useOccupancy(visit.id), useSetup()];

  function terminal() {
    const offSameVessel = visits.filter(
      (other) => other.vesselVoyage === visit.vesselVoyage && other.lastLocation && !other.gateInAt,
    );
    const only = lists.PORT_TERMINAL.length === 1 ? lists.PORT_TERMINAL[0] : '';
    return (
      (!visit.gateInAt && visit.lastLocation) ||
      offSameVessel.sort(ascendingBy('lastMovementAt')).at(-1)?.lastLocation ||
      only
    );
  }
  function locationOf(type) {
    if (endsInSlot(type)) return suggestedSlotOf(visit, blocks, occupancy) ?? '';
    return type === 'GATE_OUT' ? 'Empty depot' : terminal();
  }
  return (type) => {
    // The truck that takes an empty away is rarely the one that brought the box in.
    const carried = type === 'GATE_OUT' ? {} : visit;
    return { type, location: locationOf(type), truckNo: carried.truckNo ?? '', driver: carried.driver ?? '' };
  };
}
