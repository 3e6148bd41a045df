import { createSelector } from '@reduxjs/toolkit';
import { cargoLineOf } from '@tallyshed/domain/destuff';
import { ascendingBy } from '@tallyshed/domain/worklists';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { dropDraft, setDraftPart, tallyDraftOf } from '../offline/drafts.js';
import { nowOf } from '../offline/pendingWork.js';

/**
 * A tally under way is a draft with a `head`, and a part for each line confirmed so far, under the id of its manifest
 * line or else its own. Each hook follows only its own part, so that one tap redraws one line.
 */

const linePart = (key) => `line-${key}`;
const draftOf = (state, visitId) => state.drafts[tallyDraftOf(visitId)];

const selectLines = createSelector([draftOf], (draft = {}) =>
  Object.keys(draft)
    .filter((part) => part.startsWith('line-'))
    .map((part) => draft[part])
    .sort(ascendingBy('place')),
);

export const useTalliedLines = (visitId) => useSelector((state) => selectLines(state, visitId));

export const useTalliedLine = (visitId, key) =>
  useSelector((state) => draftOf(state, visitId)?.[linePart(key)]);

export const useTallyStart = (visitId) => useSelector((state) => draftOf(state, visitId)?.head?.startedAt);

export const useTallyLocation = (visitId) =>
  useSelector((state) => draftOf(state, visitId)?.carried?.warehouseLoc);

export const useTalliesUnderWay = () =>
  useSelector((state) => Object.values(state.drafts).flatMap((draft) => draft.head ?? []), shallowEqual);

export const keyOfTallied = (line) => line.manifestLineId ?? line.id;

/** The tallied lines that the manifest does not have. */
export function useExtraLines({ id, manifestLines }) {
  const expected = useMemo(() => new Set(manifestLines.map((line) => line.id)), [manifestLines]);
  return useSelector(
    (state) => selectLines(state, id).filter((line) => !expected.has(line.manifestLineId)),
    shallowEqual,
  );
}

/** A tallied line against the manifest as it now stands. */
export const asReceived = (visit, line, expected) =>
  cargoLineOf(visit.manifestLines.length ? { ...line, manifestPackages: 0 } : line, expected);

export function useTallyActions({ id, number }) {
  const store = useStore();
  return useMemo(() => {
    const set = (part, value) => store.dispatch(setDraftPart(tallyDraftOf(id), part, value));
    const draft = () => draftOf(store.getState(), id) ?? {};

    /** Sets what carries over to the next line, starting the tally if this is its first act. */
    function carry(fields) {
      const { head, carried } = draft();
      if (!head) set('head', { containerId: id, number, startedAt: nowOf(store.getState()) });
      if (!shallowEqual({ ...carried, ...fields }, carried)) set('carried', { ...carried, ...fields });
    }
    /** What a line starts as: as manifested, or blank, in the location last used. */
    function startingFrom(expected) {
      const { warehouseLoc = '', packageType = '' } = draft().carried ?? {};
      const { houseBl, consignee, description, marks = '', packages = '', weightKg = '' } = expected ?? {};
      const goods = {
        houseBl,
        consignee,
        description,
        marks,
        packages,
        weightKg,
        packageType: expected?.packageType ?? packageType,
      };
      const against = {
        manifestLineId: expected?.id,
        manifestPackages: expected?.packages,
        place: expected?.lineNo ?? Date.now(),
      };
      return {
        id: randomUUID(),
        ...goods,
        ...against,
        warehouseLoc,
        condition: 'GOOD',
        damagedPackages: 0,
        photos: [],
      };
    }
    function keep(line) {
      carry({ warehouseLoc: line.warehouseLoc, packageType: line.packageType });
      set(linePart(keyOfTallied(line)), line);
    }
    const discard = () => store.dispatch(dropDraft(tallyDraftOf(id), store.getState().session.user.id));
    return { carry, startingFrom, keep, undo: (key) => set(linePart(key)), discard };
  }, [store, id, number]);
}
