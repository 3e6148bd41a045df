import { balanceOf } from '@tallyshed/domain/cargo';
import { counted } from '@tallyshed/domain/words';
import { DownloadButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Card, Facts } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { VisitHeading } from '../../components/VisitCard';
import { gatePass } from '../../services/papers.js';

function NoPassYet({ visit }) {
  const entry = visit.pending?.findLast(({ kind }) => kind === 'delivery');
  if (!entry)
    return <Notice title="The server has answered" detail="Open the container to see its gate passes." />;
  if (entry.state === 'failed')
    return <Notice tone="danger" title="Refused. Nothing may leave." detail={entry.refusal.message} />;
  return (
    <Notice
      tone="warning"
      title="Nothing may leave until the gate pass is issued"
      detail="This delivery is saved on this device. The server may still refuse it, and a truck cannot be recalled."
    />
  );
}

/** The gate pass that a delivery was given, or the warning that it has none yet. */
export function DeliveryResult({ visit, delivery, reply, onAnother, navigation }) {
  const line = visit.cargoLines.find(({ id }) => id === delivery.cargoLineId);
  const foot = (
    <>
      {visit.cargoLines.some(balanceOf) && <Button title="Deliver another line" onPress={onAnother} />}
      <Button
        title="Open the container"
        kind="primary"
        onPress={() => navigation.popTo('Container', { id: visit.id })}
      />
    </>
  );
  const load = line ? `${counted(delivery.packages, 'package')} of ${line.marks}` : 'The whole container';
  return (
    <Screen title="Delivery" foot={foot} narrow>
      {!reply && <NoPassYet visit={visit} />}
      <Card>
        {reply && <Text kind="overline">Gate pass issued</Text>}
        {reply && (
          <Text kind="count" selectable maxFontSizeMultiplier={1.3}>
            {reply.gatePassNo}
          </Text>
        )}
        <Facts of={{ Recipient: delivery.recipient, Vehicle: delivery.vehicleNo, Load: load }} />
        {reply && <DownloadButton title="Gate pass" request={gatePass(reply.id)} />}
      </Card>
      <VisitHeading visit={visit} />
    </Screen>
  );
}
