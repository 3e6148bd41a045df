import { useNavigation } from '@react-navigation/native';
import { balanceOf, daysInShed } from '@tallyshed/domain/cargo';
import { judgeDeliveryStart } from '@tallyshed/domain/delivery';
import { weightInWords } from '@tallyshed/domain/money';
import { missedLine, relocation } from '@tallyshed/domain/schemas/cargo';
import { CONDITIONS } from '@tallyshed/domain/vocabulary';
import { counted, dotted } from '@tallyshed/domain/words';
import { memo, useState } from 'react';
import { Button } from '../../components/Button';
import { Facts, TapCard } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import { WriteSheet } from '../../components/Form';
import { Stack } from '../../components/Layout';
import { Opener } from '../../components/Opener';
import { Photos } from '../../components/photos/Photos';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { HoldBanner } from '../../components/VisitCard';
import { formValuesOf } from '../../hooks/useSavingForm';
import { useCan, useNow } from '../../hooks/useStation';
import { addMissedLine, amendLine, moveLine } from '../../services/cargo.js';
import { Goods } from './Goods';
import { FoundFields, LocationField, MarksField, PackingFields, PaperFields } from './lineFields';

/** An admin's correction of a `line`, or without one, the addition of a line that the tally missed. */
export const AmendSheet = ({ visit, line, onClose }) => (
  <WriteSheet
    title={line ? 'Amend line' : 'Add a missed line'}
    schema={missedLine}
    values={formValuesOf(missedLine, line ?? { condition: 'GOOD', damagedPackages: 0 })}
    request={(values, edits) =>
      line ? amendLine(line.id, { ...edits, condition: values.condition }) : addMissedLine(visit.id, values)
    }
    done={line ? 'Line amended' : 'Line added'}
    onClose={onClose}
  >
    <TextField name="reason" label="Reason" hint="It goes on the tally sheet and in the audit log." />
    <MarksField />
    <FoundFields manifestPackages={line?.manifestPackages} />
    <PackingFields />
    <LocationField />
    <PaperFields />
    <TextField name="remark" label="Remark" optional multiline />
  </WriteSheet>
);

const MoveSheet = ({ line, onClose }) => (
  <WriteSheet
    title={`Move from ${line.warehouseLoc}`}
    save="Move"
    schema={relocation}
    values={{ warehouseLoc: '' }}
    request={(body) => moveLine(line.id, body)}
    done="Line moved"
    onClose={onClose}
  >
    <LocationField />
  </WriteSheet>
);

function LineSheet({ line, visit, onClose }) {
  const [navigation, can] = [useNavigation(), useCan()];
  function go(screen, params) {
    onClose();
    navigation.navigate(screen, { id: visit.id, ...params }, { pop: true });
  }
  const handles = can('handleContainers') && balanceOf(line) > 0;
  const facts = {
    Container: visit.number,
    'Shed location': line.warehouseLoc,
    'House B/L': line.houseBl,
    Consignee: line.consignee ?? visit.consignee,
    Manifested: line.manifestPackages,
    Received: `${line.packages} ${line.packageType}`,
    Delivered: line.deliveredPackages,
    Balance: balanceOf(line),
    'Weight received': weightInWords(line.weightKg),
    Condition: dotted(CONDITIONS[line.condition], line.damagedPackages && `${line.damagedPackages} damaged`),
    Description: line.description,
    Remark: line.remark,
  };
  const deliver = handles && (
    <Button
      title="Deliver from this line"
      kind="primary"
      verdict={judgeDeliveryStart(visit)}
      onPress={() => go('Delivery', { lineId: line.id })}
    />
  );
  return (
    <Sheet title={line.marks} onClose={onClose} foot={deliver}>
      <HoldBanner visit={visit} />
      <Facts of={facts} />
      <Photos photos={line.photoUrls} />
      <Stack gap="sm">
        {handles && (
          <Opener title="Move to another location">
            {(close) => <MoveSheet line={line} onClose={close} />}
          </Opener>
        )}
        {can('administer') && (
          <Opener title="Amend line">
            {(close) => <AmendSheet visit={visit} line={line} onClose={close} />}
          </Opener>
        )}
        {line.visit && <Button title="Open the container" onPress={() => go('Container')} />}
      </Stack>
    </Sheet>
  );
}

/** Cargo in the shed. In a list across boxes, each line brings its own `visit`. */
export const CargoLineCard = memo(function CargoLineCard({ item: line, visit = line.visit }) {
  const [open, setOpen] = useState(false);
  const stay = `${counted(daysInShed(visit, useNow()), 'day')} in the shed`;
  const note = line.deliveredPackages > 0 && `${line.deliveredPackages} of ${line.packages} delivered`;
  return (
    <>
      <TapCard onPress={() => setOpen(true)}>
        <Goods line={line} count={balanceOf(line)} note={note} />
        {line.visit && <Text kind="small">{dotted(visit.number, stay)}</Text>}
        {line.visit && <HoldBanner visit={visit} />}
      </TapCard>
      {open && <LineSheet line={line} visit={visit} onClose={() => setOpen(false)} />}
    </>
  );
});
