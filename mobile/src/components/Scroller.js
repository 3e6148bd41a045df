import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { space } from '../theme';

const WrongFields = createContext(null);

/** A ref for a field's frame, by which its scroller can find it while it is `wrong`. */
export function useFindableWhen(wrong) {
  const [fields, frame] = [useContext(WrongFields), useRef()];
  useEffect(() => {
    if (!wrong || !fields) return undefined;
    fields.add(frame);
    return () => void fields.delete(frame);
  }, [wrong, fields, frame]);
  return frame;
}

/** The body of a screen or sheet. After each of a form's `tries` at saving, it shows the first field that is wrong. */
export function Scroller({ tries, ...props }) {
  const [fields] = useState(() => new Set());
  const scroller = useRef();
  const content = useRef();

  useEffect(() => {
    if (!fields.size) return;
    const topOf = (frame) =>
      new Promise((resolve) => frame.current.measureLayout(content.current, (_left, top) => resolve(top)));
    Promise.all([...fields].map(topOf)).then((tops) =>
      scroller.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - space.xxl), animated: false }),
    );
  }, [tries, fields]);

  return (
    <WrongFields value={fields}>
      <ScrollView ref={scroller} innerViewRef={content} keyboardShouldPersistTaps="handled" {...props} />
    </WrongFields>
  );
}
