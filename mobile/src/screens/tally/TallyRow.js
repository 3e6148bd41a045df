import { discrepanciesOf } from '@tallyshed/domain/cargo';
import { memo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useTones } from '../../components/Badge';
import { TapCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { DOUBLE_TAP_MS, Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { asReceived, useTalliedLine } from '../../hooks/useTally';
import { Goods } from '../shed/Goods';

const styles = StyleSheet.create({ tick: { width: 76, alignItems: 'center', justifyContent: 'center' } });

const LOOKS = {
  Confirm: { icon: 'ellipse-outline' },
  Undo: { icon: 'checkmark-circle', tone: 'good' },
  Edit: { icon: 'alert-circle', tone: 'warning' },
};

/** One line at the doors: the big button confirms it as manifested, and the rest of the card opens it. */
export const TallyRow = memo(function TallyRow({ item: row, visit, onConfirm, onUndo, onOpen }) {
  const tallied = useTalliedLine(visit.id, row.id);
  const tones = useTones();
  const lastTap = useRef(0);
  const line = tallied ? asReceived(visit, tallied, row.expected) : row.expected;
  if (!line) return null;

  // A line with typed details is not thrown away by one tap.
  const detailed =
    tallied &&
    (!row.expected || discrepanciesOf(line).length > 0 || tallied.remark || tallied.photos.length > 0);
  const act = detailed ? 'Edit' : tallied ? 'Undo' : 'Confirm';
  const { icon, tone } = LOOKS[tallied && !discrepanciesOf(line).length ? 'Undo' : act];
  function tap() {
    if (Date.now() - lastTap.current > DOUBLE_TAP_MS)
      ({ Confirm: onConfirm, Undo: onUndo, Edit: onOpen })[act](row);
    lastTap.current = Date.now();
  }
  const side = (
    <Tap label={`${act} ${line.marks}`} onPress={tap} style={[styles.tick, tones[tone]]}>
      <Icon name={icon} ink={tone} size={30} />
      <Text kind="tag" ink={tone} maxFontSizeMultiplier={1.4}>
        {act}
      </Text>
    </Tap>
  );
  return (
    <TapCard onPress={() => onOpen(row)} side={side}>
      <Goods line={line} />
    </TapCard>
  );
});
