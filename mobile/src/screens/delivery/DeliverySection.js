import { daysToBillOf } from '@tallyshed/domain/billing';
import { deliveryGateOf } from '@tallyshed/domain/deliveryGate';
import { counted, dotted } from '@tallyshed/domain/words';
import { useState } from 'react';
import { DownloadButton } from '../../components/ActionButton';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Line, Lines, Section } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useNow, useStationTime } from '../../hooks/useStation';
import { gatePass } from '../../services/papers.js';
import { requestInWords } from './RequestCard';

const SHOWN = 3;

const Gate = ({ title, gate: { open, reason } }) => (
  <Line
    icon={open ? 'checkmark-circle' : 'close-circle'}
    ink={open ? 'good' : 'danger'}
    title={`${title} ${open ? 'open' : 'closed'}`}
    detail={reason}
  />
);

/** The two gates that cargo must pass, and the storage days that no invoice has yet. */
export function Gates({ visit }) {
  const { customs, invoice } = deliveryGateOf(visit);
  const days = daysToBillOf(visit, useNow());
  return (
    <Lines>
      <Gate title="Customs gate" gate={customs} />
      <Gate title="Invoice gate" gate={invoice} />
      {days > 0 && (
        <Line
          icon="time"
          ink="warning"
          title={`${counted(days, 'storage day')} not yet invoiced`}
          detail="Accounts will still see this after delivery."
        />
      )}
    </Lines>
  );
}

export function DeliverySection({ visit, history }) {
  const time = useStationTime();
  const [all, setAll] = useState(false);
  const deliveries = [...(history?.deliveries ?? [])].reverse();
  const awaited = visit.status !== 'DELIVERED' && !visit.withdrawnAt;
  if (!awaited && !deliveries.length) return null;
  return (
    <Section title="Delivery">
      {visit.deliveryRequest && (
        <Notice title={requestInWords(visit.deliveryRequest)} detail={`By ${visit.deliveryRequest.by}`} />
      )}
      {awaited && <Gates visit={visit} />}
      {deliveries.length > 0 && (
        <Lines>
          {deliveries
            .slice(0, all ? undefined : SHOWN)
            .map(({ id, gatePassNo, packages, recipient, at, voidedAt }) => (
              <Line
                key={id}
                title={gatePassNo}
                detail={dotted(
                  packages ? counted(packages, 'package') : 'Whole container',
                  recipient,
                  time.dateTime(at),
                )}
                end={
                  voidedAt ? (
                    <Badge>Voided</Badge>
                  ) : (
                    <DownloadButton
                      kind="link"
                      title="Pass"
                      label={`Gate pass ${gatePassNo}`}
                      request={gatePass(id)}
                    />
                  )
                }
              />
            ))}
        </Lines>
      )}
      {!all && deliveries.length > SHOWN && (
        <Button title={`Show all ${deliveries.length} deliveries`} onPress={() => setAll(true)} />
      )}
    </Section>
  );
}
