import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { onLink, openSignInPage, takeGrant } from '../device/signInPage';
import { countEveryonesEntries } from '../offline/queue.js';
import { signIn } from '../offline/session.js';

const POPUP_BLOCKED = 'The browser blocked the sign-in window. Allow pop-ups for this site, then try again.';

/** The way in, with why the last session or try ended and how many entries are waiting on this device. */
export function useSignIn() {
  const dispatch = useDispatch();
  const ended = useSelector((state) => state.session.notice);
  const [state, setState] = useState({ busy: false, notice: ended });
  const [waiting, setWaiting] = useState(0);

  const fail = useCallback(
    (error) => setState({ notice: error.code === 'ERR_WEB_BROWSER_BLOCKED' ? POPUP_BLOCKED : error.message }),
    [],
  );
  const finish = useCallback(
    async (link) => {
      const grant = link && (await takeGrant(link));
      if (!grant) return;
      setState({ busy: true });
      await dispatch(signIn(grant));
    },
    [dispatch],
  );

  useEffect(() => {
    dispatch(countEveryonesEntries()).then(setWaiting, fail);
    return onLink((link) => finish(link).catch(fail));
  }, [dispatch, finish, fail]);

  return { ...state, waiting, start: () => openSignInPage().then(finish).catch(fail) };
}
