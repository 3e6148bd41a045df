import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { onSavedElsewhere } from '../device/tabs';
import { isInFront, onWakeUp } from '../device/wakeUps';
import { rereadDrafts } from '../offline/drafts.js';
import { sweepPhotos } from '../offline/photos.js';
import { showQueue } from '../offline/queue.js';
import { behindTheScenes, sync } from '../offline/sync.js';

// A colleague's change must show within 15 seconds.
const PAUSE_MS = 8000;

/** Sends and refreshes for as long as someone is signed in. */
export function useKeepInSync() {
  const { dispatch, getState } = useStore();
  useEffect(() => {
    let rounds = 0;
    async function round() {
      rounds++;
      await dispatch(sync());
      rounds--;
    }
    const timer = setInterval(
      () => !rounds && (isInFront() || getState().queue.length > 0) && round(),
      PAUSE_MS,
    );
    const stopWakeUps = onWakeUp(() => rounds < 2 && round());
    const stopTabs = onSavedElsewhere((key) => {
      if (key.includes(':queue:')) dispatch(behindTheScenes(showQueue()));
      if (key.includes(':draft:')) dispatch(behindTheScenes(rereadDrafts()));
    });
    round().then(() => dispatch(behindTheScenes(sweepPhotos())));

    return () => {
      clearInterval(timer);
      stopWakeUps();
      stopTabs();
    };
  }, [dispatch, getState]);
}
