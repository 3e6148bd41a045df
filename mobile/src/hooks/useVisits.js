import { lruMemoize } from '@reduxjs/toolkit';
import { attentionListOf } from '@tallyshed/domain/attention';
import { ascendingBy } from '@tallyshed/domain/worklists';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { selectVisit, selectVisits } from '../offline/pendingWork.js';
import { record } from '../offline/record.js';
import { containerDetail } from '../services/containers.js';
import { useRead } from './useServer';
import { useNow, useSetup } from './useStation';

/** Every open visit and those closed today, latest arrival first, with pending work laid over them. */
export const useVisits = () => useSelector(selectVisits);

/** One visit as a read: from the device if it is there, else from the server. */
export function useVisit(id, fixing) {
  const cached = useSelector((state) => selectVisit(state, id, fixing));
  const read = useRead(!cached && containerDetail(id));
  return { ...read, data: cached ?? read.data };
}

/** A visit's timeline, customs entries, deliveries and invoices, which need a connection. */
export const useHistory = (id) => useRead(containerDetail(id));

export const useQueue = () => useSelector((state) => state.queue);

/** The failed entry that a form was opened to fix, as it was then: resending changes it, and the form must stay put. */
export function useFixing(entryId) {
  const store = useStore();
  return useState(() =>
    store.getState().queue.find(({ id, state }) => id === entryId && state === 'failed'),
  )[0];
}

/** Records a movement, de-stuff or delivery, online or not. Gives the server's reply, or null while it is pending. */
export function useRecord(kind, fixing) {
  const dispatch = useDispatch();
  return (visit, body, photos = []) =>
    dispatch(record({ kind, containerId: visit.id, containerNumber: visit.number, body, photos }, fixing));
}

const attentionOf = lruMemoize(attentionListOf);

export const useAttention = () =>
  attentionOf(useVisits(), useSetup().station.overdueHours, `${useNow().slice(0, 16)}:00.000Z`);

/** The values that a field has had lately, newest first by `when`, to suggest in a form. */
export function useRecent(field, when = 'lastMovementAt') {
  const visits = useVisits();
  return useMemo(() => {
    const newestFirst = visits
      .filter((visit) => visit[field])
      .sort(ascendingBy(when))
      .reverse();
    return [...new Set(newestFirst.map((visit) => visit[field]))].slice(0, 200);
  }, [visits, field, when]);
}
