import { MESSAGES } from '@tallyshed/domain/words';
import { ActivityIndicator, View } from 'react-native';
import { isPassing } from '../services/http.js';
import { space, themed, useColors } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

const useStyles = themed((colors) => ({
  state: { alignSelf: 'center', alignItems: 'center', maxWidth: 400, padding: space.xl },
  disc: { padding: space.lg, borderRadius: 40, backgroundColor: colors.sunken },
  centred: { textAlign: 'center' },
}));

/** Nothing to show, and what to do about it. */
export function Empty({ icon = 'file-tray-outline', title, detail, children }) {
  const styles = useStyles();
  return (
    <Stack style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} ink="muted" />
      </View>
      <Text kind="heading" style={styles.centred}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text ink="muted" style={styles.centred}>
          {detail}
        </Text>
      )}
      {children}
    </Stack>
  );
}

export const NoMatch = ({ detail = 'Check what you typed, or try fewer characters.' }) => (
  <Empty icon="search-outline" title={MESSAGES.notFound} detail={detail} />
);

export const Loading = () => (
  <ActivityIndicator aria-label="Loading" size="large" color={useColors().muted} style={useStyles().state} />
);

/** What stands in for a read that has not arrived: a spinner, or why it failed. */
export function Awaiting({ problem, retry }) {
  if (!problem) return <Loading />;
  if (!isPassing(problem))
    return (
      <Empty
        icon="search-outline"
        title={problem.message}
        detail="Go back, and look for it from a list or the search."
      />
    );
  return (
    <Empty
      icon="cloud-offline-outline"
      title={problem.message}
      detail="This needs the server. Nothing you have recorded is lost."
    >
      <Button title="Retry" icon="refresh" onPress={retry} />
    </Empty>
  );
}
