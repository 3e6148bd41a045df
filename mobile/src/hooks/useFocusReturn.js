import { useEffect, useState } from 'react';

/** Gives a browser's focus back to whatever opened a sheet. The Modal forgets it when a field focuses itself. */
export function useFocusReturn() {
  const [opener] = useState(() => globalThis.document?.activeElement);
  useEffect(() => {
    if (!opener) return undefined;
    const page = opener.ownerDocument;
    return () => {
      if (page.activeElement === page.body) opener.focus({ preventScroll: true });
    };
  }, [opener]);
}
