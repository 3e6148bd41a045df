import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has the browser ask before a reload or a closed tab loses `unsaved` work. The navigator hears of neither. */
export function useAskBeforeUnload(unsaved) {
  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return undefined;
    const ask = (event) => event.preventDefault();
    globalThis.addEventListener('beforeunload', ask);
    return () => globalThis.removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
