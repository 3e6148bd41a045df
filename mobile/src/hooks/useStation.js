import { createSelector } from '@reduxjs/toolkit';
import { can } from '@tallyshed/domain/permissions';
import { stationTimeOf } from '@tallyshed/domain/stationTime';
import { useSyncExternalStore } from 'react';
import { useSelector, useStore } from 'react-redux';
import { nowOf } from '../offline/pendingWork.js';

export const useUser = () => useSelector((state) => state.session.user);

export function useCan() {
  const user = useUser();
  return (ability) => can(user, ability);
}

/** The station's profile, firms, yard blocks and lists. */
export const useSetup = () => useSelector((state) => state.workingSet.setup);

const selectTime = createSelector([(state) => state.workingSet.setup?.station.utcOffsets], (offsets) =>
  stationTimeOf(offsets ?? []),
);

export const useStationTime = () => useSelector(selectTime);

const MINUTE = 60_000;
const thisMinute = () => Math.floor(Date.now() / MINUTE);

function everyFewSeconds(check) {
  const timer = setInterval(check, MINUTE / 6);
  return () => clearInterval(timer);
}

/** The present instant by the server's clock. It draws its component again each minute. */
export function useNow() {
  useSyncExternalStore(everyFewSeconds, thisMinute);
  return nowOf(useStore().getState());
}

export const useToday = () => useStationTime().dayOf(useNow());
