import { useNavigation } from '@react-navigation/native';
import { isOverdue } from '@tallyshed/domain/attention';
import { spanInWords } from '@tallyshed/domain/elapsed';
import { nextMovementOf } from '@tallyshed/domain/movements';
import { MOVEMENT_TYPES } from '@tallyshed/domain/vocabulary';
import { dotted } from '@tallyshed/domain/words';
import { laneOf, LANES } from '@tallyshed/domain/worklists';
import { memo } from 'react';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { VisitCard } from '../../components/VisitCard';
import { useNow, useSetup } from '../../hooks/useStation';

/** A box on the gate board. A tap opens the form for its next step, or ticks it while several are being `chosen`. */
export const GateCard = memo(function GateCard({ item: visit, lane: shownLane, chosen, onChoose, onOpen }) {
  const [navigation, now, { station }] = [useNavigation(), useNow(), useSetup()];
  const [lane, next] = [laneOf(visit), nextMovementOf(visit)];
  const detail = dotted(visit.truckNo ?? visit.vesselVoyage, lane !== shownLane && LANES[lane].label);

  if (chosen) {
    const ticked = chosen.includes(visit.id);
    const tick = <Icon name={ticked ? 'checkbox' : 'square-outline'} size={26} />;
    return (
      <VisitCard
        item={visit}
        role="checkbox"
        aria-checked={ticked}
        badge={tick}
        detail={detail}
        onPress={() => onChoose(visit.id)}
      />
    );
  }
  function openScreen(screen) {
    navigation.navigate(screen, { id: visit.id });
    onOpen();
  }
  const step = (
    <Text kind="label" ink="accent">
      {next ? `${MOVEMENT_TYPES[next]} →` : 'Waiting for release'}
    </Text>
  );
  return (
    <VisitCard
      item={visit}
      detail={detail}
      badge={<Text kind="figure">{spanInWords(visit[LANES[lane].since], now)}</Text>}
      onPress={() => openScreen(next ? 'Movement' : 'Container')}
      side={
        <IconButton
          icon="information-circle-outline"
          label={`Details of ${visit.number}`}
          onPress={() => openScreen('Container')}
        />
      }
    >
      {isOverdue(visit, station.overdueHours, now) ? (
        <Row spread wrap>
          {step}
          <Badge tone="danger">Overdue</Badge>
        </Row>
      ) : (
        step
      )}
    </VisitCard>
  );
});
