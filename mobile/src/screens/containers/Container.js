import { dwellDays } from '@tallyshed/domain/elapsed';
import { dateInWords } from '@tallyshed/domain/stationTime';
import { expectedSealOf } from '@tallyshed/domain/visit';
import { FLAG_KINDS, SIZE_TYPES } from '@tallyshed/domain/vocabulary';
import { counted, dotted } from '@tallyshed/domain/words';
import { Badge, QueueMark, VisitStatus } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Card, Facts, Line, Lines, Section } from '../../components/Card';
import { Age } from '../../components/Freshness';
import { Columns, Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Arrived, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { HoldBanner } from '../../components/VisitCard';
import { useCan, useNow, useSetup, useStationTime } from '../../hooks/useStation';
import { useAttention, useHistory, useVisit } from '../../hooks/useVisits';
import { CustomsSection } from '../customs/CustomsSection';
import { DeliverySection } from '../delivery/DeliverySection';
import { InvoiceSection } from '../invoices/InvoiceSection';
import { CargoSection } from '../shed/CargoSection';
import { Timeline } from './Timeline';
import { useActions } from './useActions';

function Particulars({ visit }) {
  const [time, now, { firms }] = [useStationTime(), useNow(), useSetup()];
  const facts = {
    Consignee: visit.consignee,
    'CHA firm': firms.find(({ id }) => id === visit.chaFirmId)?.name ?? 'None yet',
    'Vessel and voyage': visit.vesselVoyage,
    'Bill of lading': visit.blNumber,
    Seal: expectedSealOf(visit) + (expectedSealOf(visit) === visit.sealNo ? '' : ` (was ${visit.sealNo})`),
    'Arrival date': dateInWords(visit.arrivalDate),
    'Yard slot': visit.yardSlot,
    'Last truck': visit.truckNo,
    'Gated in': visit.gateInAt && time.dateTime(visit.gateInAt),
    'Gated out': visit.gateOutAt && time.dateTime(visit.gateOutAt),
    Dwell: visit.gateInAt && counted(dwellDays(visit, now), 'day'),
    'Check digit overridden': visit.checkDigitReason,
  };
  return (
    <Card role="region" aria-label="Summary">
      <Stack gap="xs">
        <Text kind="count" selectable maxFontSizeMultiplier={1.4}>
          {visit.number}
        </Text>
        <Row wrap>
          {visit.withdrawnAt ? <Badge>Withdrawn</Badge> : <VisitStatus status={visit.status} />}
          {visit.pending && <QueueMark entries={visit.pending} />}
          <Text kind="small">{dotted(visit.loadType, SIZE_TYPES[visit.sizeType])}</Text>
        </Row>
      </Stack>
      <HoldBanner visit={visit} />
      <Facts of={facts} />
    </Card>
  );
}

const IN_THE_SUMMARY = ['HOLD', 'CHECK_DIGIT'];

const Concerns = ({ visit }) =>
  useAttention()
    .filter((item) => item.visit.id === visit.id && !IN_THE_SUMMARY.includes(item.kind))
    .map(({ key, kind, detail }) => (
      <Notice key={key} tone="warning" title={FLAG_KINDS[kind]} detail={detail} />
    ));

const OtherVisits = ({ visits, navigation }) => (
  <Section title="Other visits">
    <Lines>
      {visits.map(({ id, arrivalDate, vesselVoyage, status }) => (
        <Line
          key={id}
          title={`Arrived ${dateInWords(arrivalDate)}`}
          detail={vesselVoyage}
          end={<VisitStatus status={status} />}
          onPress={() => navigation.push('Container', { id })}
        />
      ))}
    </Lines>
  </Section>
);

function Detail({ visit, navigation }) {
  const history = useHistory(visit.id);
  const { next, others } = useActions(visit, history.data);
  const edit = useCan()('handleContainers') && !visit.withdrawnAt && (
    <IconButton
      icon="create-outline"
      label="Edit container"
      onPress={() => navigation.navigate('EditContainer', { id: visit.id })}
    />
  );
  const records = { visit, history: history.data };
  return (
    <Screen title="Container" actions={edit} foot={next}>
      <Columns>
        <Stack gap="xl">
          <Stack gap="sm">
            <Particulars visit={visit} />
            <Concerns visit={visit} />
            <Age />
          </Stack>
          {others.length > 0 && <Section title="Actions">{others}</Section>}
          <CustomsSection {...records} />
          <CargoSection {...records} />
          <DeliverySection {...records} />
          <InvoiceSection {...records} />
        </Stack>
        <Stack gap="xl">
          <Timeline visit={visit} read={history} />
          {history.data?.otherVisits.length > 0 && (
            <OtherVisits visits={history.data.otherVisits} navigation={navigation} />
          )}
        </Stack>
      </Columns>
    </Screen>
  );
}

export const Container = ({ params, navigation }) => (
  <Arrived read={useVisit(params.id)} title="Container">
    {(visit) => <Detail visit={visit} navigation={navigation} />}
  </Arrived>
);
