import { checklistOf } from '@tallyshed/domain/setup';
import { Badge } from '../../components/Badge';
import { Line, Lines, Section } from '../../components/Card';
import { Columns } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useSetup } from '../../hooks/useStation';
import { SETUP_SCREENS } from './setupScreens';

export function Admin({ navigation }) {
  const setup = useSetup();
  return (
    <Screen overline={setup.station.groupName ?? 'Station'} title="Admin">
      <Columns>
        <Section title="Oversight">
          <Lines>
            <Line
              icon="bar-chart-outline"
              title="Dashboard"
              detail="Containers by status, and 14 days at the gate"
              onPress={() => navigation.navigate('Dashboard')}
            />
            <Line
              icon="reader-outline"
              title="Audit log"
              detail="Who changed what, and when"
              onPress={() => navigation.navigate('AuditLog')}
            />
          </Lines>
        </Section>
        <Section title="Set-up">
          <Lines>
            {checklistOf(setup).map(({ step, done, skipped }) => {
              const { to, ...line } = SETUP_SCREENS[step];
              const mark = !done && (
                <Badge tone={skipped ? 'neutral' : 'warning'}>{skipped ? 'Skipped' : 'To do'}</Badge>
              );
              return <Line key={step} {...line} end={mark} onPress={() => navigation.navigate(...to)} />;
            })}
          </Lines>
        </Section>
      </Columns>
    </Screen>
  );
}
