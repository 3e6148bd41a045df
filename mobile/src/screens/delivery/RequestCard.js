import { blockersOf } from '@tallyshed/domain/deliveryBlockers';
import { dateInWords } from '@tallyshed/domain/stationTime';
import { dotted } from '@tallyshed/domain/words';
import { Text } from '../../components/Text';
import { VisitCard } from '../../components/VisitCard';

export const requestInWords = ({ date, note }) => dotted(`Delivery asked for ${dateInWords(date)}`, note);

export function Blockers({ visit }) {
  const blockers = blockersOf(visit);
  return (
    <Text kind="label" ink={blockers.length ? 'warning' : 'good'}>
      {blockers.length ? `Waiting for ${blockers.join(', ')}` : 'Ready for delivery'}
    </Text>
  );
}

export const RequestCard = ({ item: visit }) => (
  <VisitCard item={visit}>
    <Text numberOfLines={3}>{requestInWords(visit.deliveryRequest)}</Text>
    <Blockers visit={visit} />
  </VisitCard>
);
