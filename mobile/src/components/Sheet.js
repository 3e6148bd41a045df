import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '../device/Overlay';
import { useAction } from '../hooks/useAction';
import { useFocusReturn } from '../hooks/useFocusReturn';
import { useLayout } from '../hooks/useLayout';
import { corner, space, themed } from '../theme';
import { Button, IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Problem } from './Notice';
import { Scroller } from './Scroller';
import { DOUBLE_TAP_MS } from './Tap';
import { Text } from './Text';

const useStyles = themed((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  middle: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  dialog: { borderRadius: corner.sheet, marginBottom: space.xl },
  head: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  scroller: { flexGrow: 0 },
  body: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  foot: { padding: space.lg, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.border },
  numb: { pointerEvents: 'none' },
}));

/** A sheet's buttons come up under the thumb that opened it, so they sit out the second half of a double tap. */
function Foot({ children }) {
  const styles = useStyles();
  const [numb, setNumb] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setNumb(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Stack gap="sm" style={[styles.foot, numb && styles.numb]}>
      {children}
    </Stack>
  );
}

/** A sheet from the foot of a phone, or a dialog on a desktop. It is open for as long as it is drawn. */
export function Sheet({ title, onClose, foot, tries, children }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  useFocusReturn();
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, wide && styles.middle]}>
        <View
          style={[styles.sheet, wide && styles.dialog, { marginTop: top + space.xl, paddingBottom: bottom }]}
        >
          <Row style={styles.head}>
            <Text kind="heading" role="heading" aria-level={2} numberOfLines={2} grow>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <Scroller tries={tries} style={styles.scroller} contentContainerStyle={styles.body}>
            {children}
          </Scroller>
          {Boolean(foot) && <Foot>{foot}</Foot>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

/** Asks before something that cannot be taken back. React Native's Alert does nothing in a browser. */
export function ConfirmSheet({ title, detail, yes, no = 'Go back', kind = 'danger', onConfirm, onClose }) {
  const action = useAction(async () => {
    await onConfirm();
    onClose();
  });
  const answers = (
    <>
      <Button title={yes} kind={kind} busy={action.busy} onPress={action.run} />
      <Button title={no} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} foot={answers}>
      <Text>{detail}</Text>
      <Problem {...action} />
    </Sheet>
  );
}
