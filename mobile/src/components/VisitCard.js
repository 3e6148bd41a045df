import { useNavigation } from '@react-navigation/native';
import { holdInWords } from '@tallyshed/domain/attention';
import { isHeld } from '@tallyshed/domain/visit';
import { dotted } from '@tallyshed/domain/words';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { corner, space } from '../theme';
import { QueueMark, useTones, VisitStatus } from './Badge';
import { Card, TapCard } from './Card';
import { Row } from './Layout';
import { Text } from './Text';

const styles = StyleSheet.create({
  hold: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: corner.badge,
    overflow: 'hidden',
  },
  heading: { padding: space.md, gap: space.xs },
});

/** Shown wherever a held box appears. */
export function HoldBanner({ visit }) {
  const { danger } = useTones();
  if (!isHeld(visit)) return null;
  return (
    <Text kind="label" ink="danger" style={[styles.hold, danger]}>
      {holdInWords(visit)}
    </Text>
  );
}

function Summary({ visit, badge = <VisitStatus status={visit.status} />, detail = visit.consignee }) {
  return (
    <>
      <Row spread wrap gap="xs">
        <Text kind="number">{visit.number}</Text>
        {badge}
      </Row>
      <Text kind="small" numberOfLines={2}>
        {dotted(`${visit.sizeType} ${visit.loadType}`, visit.yardSlot, detail)}
      </Text>
      <HoldBanner visit={visit} />
      {visit.pending && (
        <Row>
          <QueueMark entries={visit.pending} />
        </Row>
      )}
    </>
  );
}

/** A box in any list. It opens the box's detail unless given something else to do. */
export const VisitCard = memo(function VisitCard({ item: visit, badge, detail, children, ...props }) {
  const navigation = useNavigation();
  return (
    <TapCard onPress={() => navigation.navigate('Container', { id: visit.id })} {...props}>
      <Summary visit={visit} badge={badge} detail={detail} />
      {children}
    </TapCard>
  );
});

/** The box that a form is about. */
export const VisitHeading = ({ visit }) => (
  <Card style={styles.heading}>
    <Summary visit={visit} />
  </Card>
);
