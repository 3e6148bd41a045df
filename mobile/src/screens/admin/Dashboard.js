import { Card, Section } from '../../components/Card';
import { Columns } from '../../components/Layout';
import { Arrived, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRead } from '../../hooks/useServer';
import { open } from '../../navigation/routes';
import { dashboard } from '../../services/station.js';
import { GateTrend } from './GateTrend';
import { StatusBars } from './StatusBars';

export const Dashboard = ({ navigation }) => (
  <Arrived read={useRead(dashboard())} title="Dashboard">
    {({ byStatus, trend }) => (
      <Screen title="Dashboard">
        <Columns>
          <Section title="Containers by status">
            <Card>
              <StatusBars
                counts={byStatus}
                onOpen={(status) =>
                  open(navigation, 'Containers', {
                    status,
                    deliveredFrom: status === 'DELIVERED' ? trend[0].date : undefined,
                  })
                }
              />
              <Text kind="small">Delivered counts the last 14 days. A bar opens its list.</Text>
            </Card>
          </Section>
          <Section title="14 days at the gate">
            <Card>
              <GateTrend days={trend} />
            </Card>
          </Section>
        </Columns>
      </Screen>
    )}
  </Arrived>
);
