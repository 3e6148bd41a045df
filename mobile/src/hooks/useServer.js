import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { write } from '../offline/calls.js';
import { refresh } from '../offline/refresh.js';
import { behindTheScenes } from '../offline/sync.js';
import { isPassing } from '../services/http.js';
import { reads } from '../services/reads.js';

/** Brings the working set and the reads on screen up to date. */
export function useCatchUp() {
  const dispatch = useDispatch();
  return async () => {
    await dispatch(behindTheScenes(refresh()));
    await Promise.all(dispatch(reads.util.getRunningQueriesThunk()));
  };
}

/** Sends an online write. By the time it gives the reply, every screen shows the change. */
export function useWrite() {
  const dispatch = useDispatch();
  const catchUp = useCatchUp();
  return async (request) => {
    const reply = await dispatch(write(request));
    await catchUp();
    return reply;
  };
}

/** A record that the server answers for. After a passing failure the last answer stays; after a refusal it goes. */
export function useRead(request) {
  const { currentData, error, isFetching, refetch } = reads.useRecordQuery(request || skipToken);
  const refused = error && !isPassing(error);
  return {
    data: refused ? undefined : currentData,
    problem: isFetching && !refused ? null : error,
    retry: refetch,
  };
}

/** A list that the server answers for, page by page. */
export function usePages(request) {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = reads.usePagesInfiniteQuery(
    request || skipToken,
  );
  return {
    items: useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]),
    problem: isFetching ? null : error,
    hasMore: hasNextPage,
    more: () => hasNextPage && !isFetching && !error && fetchNextPage(),
    retry: refetch,
  };
}

/** A value once typing has paused, so that the server is not asked on every key. */
export function useSettled(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), 250);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
