import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Empty, Loading } from '../../components/States';
import { useAction } from '../../hooks/useAction';
import { signOut } from '../../offline/session.js';
import { sync } from '../../offline/sync.js';
import { themed } from '../../theme';

const useStyles = themed((colors) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.ground },
}));

/** A whole-screen message, for when there is no navigation yet. */
export const Interlude = (props) => (
  <View role="main" style={useStyles().page}>
    <Empty {...props} />
  </View>
);

export const CannotStart = ({ detail, retry }) => (
  <Interlude icon="alert-circle-outline" title="Tallyshed cannot start" detail={detail}>
    {retry && <Button title="Retry" kind="primary" onPress={retry} />}
  </Interlude>
);

/** Shown after signing in, until the device has the station's working set. */
export function FirstRefresh() {
  const dispatch = useDispatch();
  const problem = useSelector((state) => state.link.problem);
  const retry = useAction(() => dispatch(sync()));
  if (!problem) {
    return (
      <Interlude
        icon="cloud-download-outline"
        title="Fetching the station’s open work"
        detail="After this, Tallyshed works without signal."
      >
        <Loading />
      </Interlude>
    );
  }
  return (
    <Interlude
      icon="cloud-offline-outline"
      title={problem}
      detail="Tallyshed needs a connection to fetch the station’s open work. Anything you recorded is still on this device."
    >
      <Button title="Retry" kind="primary" busy={retry.busy} onPress={retry.run} />
      <Button title="Sign out" onPress={() => dispatch(signOut())} />
    </Interlude>
  );
}
