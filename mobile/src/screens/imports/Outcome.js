import { counted, groupDigits, listed } from '@tallyshed/domain/words';
import { View } from 'react-native';
import { DownloadButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Grid } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { open } from '../../navigation/routes';
import { rowsLeftOut } from '../../services/imports.js';
import { corner, space, themed } from '../../theme';

const useStyles = themed((colors) => ({
  track: { alignSelf: 'stretch', borderRadius: corner.badge, backgroundColor: colors.border },
  done: { height: space.sm, minWidth: space.sm, borderRadius: corner.badge, backgroundColor: colors.primary },
}));

export function LeftOutButton({ flow: { list, lines, preview }, ...button }) {
  const count = preview.rows.length - lines.length;
  return (
    count > 0 && (
      <DownloadButton
        title={`Download the ${counted(count, 'row')} left out`}
        request={rowsLeftOut(list, lines)}
        {...button}
      />
    )
  );
}

export function SavingStep({ flow: { saved, lines }, head }) {
  const styles = useStyles();
  return (
    <Screen {...head}>
      <Empty
        icon="cloud-upload-outline"
        title={
          saved
            ? `${groupDigits(saved)} of ${counted(lines.length, 'row')}`
            : `Sending ${counted(lines.length, 'row')}`
        }
        detail="They are saved together, or not at all."
      >
        <View
          role="progressbar"
          aria-label="Importing"
          aria-valuemin={0}
          aria-valuemax={lines.length}
          aria-valuenow={saved}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${(saved / lines.length) * 100}%` }]} />
        </View>
      </Empty>
    </Screen>
  );
}

export function DoneStep({ kind, flow, head, navigation }) {
  const { containers, lines, leftOut } = flow.outcome;
  const { containerId } = flow.list.choices;
  const added = [
    containers && counted(containers, 'container'),
    lines && counted(lines, kind === 'manifest' ? 'manifest line' : 'cargo line'),
  ].filter(Boolean);
  const foot = (
    <Grid>
      <Button title="Import another" onPress={flow.restart} />
      <Button
        title={containerId ? 'See manifest' : 'See containers'}
        kind="primary"
        onPress={() =>
          containerId ? navigation.popTo('Manifest', { id: containerId }) : open(navigation, 'Containers')
        }
      />
    </Grid>
  );
  return (
    <Screen {...head} foot={foot}>
      <Empty
        icon="checkmark-done"
        title={`${listed(added) || 'Nothing'} added`}
        detail={
          leftOut
            ? `${counted(leftOut, 'row was', 'rows were')} left out: already there, unticked or needing attention.`
            : 'Every row came in.'
        }
      >
        <LeftOutButton flow={flow} />
      </Empty>
    </Screen>
  );
}
