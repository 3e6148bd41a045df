import { useNavigation } from '@react-navigation/native';
import { minutesBetween, spanInWords } from '@tallyshed/domain/elapsed';
import { counted, dotted } from '@tallyshed/domain/words';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { useNow } from '../hooks/useStation';
import { space } from '../theme';
import { useTones } from './Badge';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
});

/** How old the device's data is, in words. */
function useAge() {
  const now = useNow();
  return useSelector(({ link: { refreshedAt } }) =>
    minutesBetween(refreshedAt, now) >= 1
      ? `Updated ${spanInWords(refreshedAt, now)} ago`
      : 'Updated just now',
  );
}

export const Age = ({ before }) => <Text kind="small">{dotted(before, useAge())}</Text>;

const entries = (count) => counted(count, 'entry', 'entries');

function newsOf({ queue, link, workingSet }) {
  const [failed, waiting] = ['failed', 'waiting'].map(
    (state) => queue.filter((entry) => entry.state === state).length,
  );
  if (link.deviceProblem) return { tone: 'danger', icon: 'alert-circle', words: link.deviceProblem };
  if (failed)
    return {
      tone: 'danger',
      icon: 'alert-circle',
      words: `${entries(failed)} failed`,
      aged: Boolean(link.problem),
    };
  if (link.problem) {
    const words = dotted(
      'Offline',
      waiting && `${waiting} waiting`,
      workingSet.partial && 'Some records did not fit on this device',
    );
    return { tone: 'warning', icon: 'cloud-offline', words, aged: true };
  }
  // One entry on its way is the usual save, and a banner would only make the screen jump.
  return waiting > 1 || queue.some((entry) => entry.problem)
    ? { tone: 'info', icon: 'sync', words: `Sending ${entries(queue.length)}` }
    : {};
}

/** The app's one banner about the link and the queue. It opens the Sync screen. */
export function LinkStrip() {
  const { tone, icon, words, aged } = useSelector(newsOf, shallowEqual);
  const [navigation, tones, age] = [useNavigation(), useTones(), useAge()];
  if (!words) return null;
  return (
    <Tap aria-live="polite" onPress={() => navigation.navigate('Sync')} style={[styles.strip, tones[tone]]}>
      <Icon name={icon} ink={tone} />
      <Text kind="label" ink={tone} grow>
        {dotted(words, aged && age)}
      </Text>
      <Icon name="chevron-forward" ink={tone} size={18} />
    </Tap>
  );
}
