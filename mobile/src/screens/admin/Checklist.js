import { useNavigation } from '@react-navigation/native';
import { checklistOf } from '@tallyshed/domain/setup';
import { ActionButton } from '../../components/ActionButton';
import { Line, Lines, Section } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { useWrite } from '../../hooks/useServer';
import { useSetup } from '../../hooks/useStation';
import { skipStep } from '../../services/station.js';
import { space } from '../../theme';
import { SETUP_SCREENS } from './setupScreens';

function Step({ step, done, skipped }) {
  const [navigation, write] = [useNavigation(), useWrite()];
  const { title, detail, to } = SETUP_SCREENS[step];
  const state =
    (done && { icon: 'checkmark-circle', ink: 'good', detail: null, label: `${title}: done` }) ||
    (skipped && { icon: 'remove-circle-outline', ink: 'muted', detail: 'Skipped' });
  const verb = skipped ? 'Resume' : 'Skip';
  return (
    <Row gap="none">
      <Stack grow>
        <Line
          title={title}
          detail={detail}
          icon="ellipse-outline"
          {...state}
          role="button"
          onPress={() => navigation.navigate(...to)}
        />
      </Stack>
      {!done && (
        <ActionButton
          kind="link"
          title={verb}
          label={`${verb} ${title}`}
          act={() => write(skipStep({ step, skipped: !skipped }))}
          style={{ marginRight: space.md }}
        />
      )}
    </Row>
  );
}

/** On Home until every step is done or skipped. The Admin tab still marks the skipped ones. */
export function Checklist() {
  const steps = checklistOf(useSetup());
  if (steps.every(({ done, skipped }) => done || skipped)) return null;
  return (
    <Section title={`Set up the station: ${steps.filter(({ done }) => done).length} of ${steps.length} done`}>
      <Lines>
        {steps.map((step) => (
          <Step key={step.step} {...step} />
        ))}
      </Lines>
    </Section>
  );
}
