import { chaFirm, chaFirmEdit } from '@tallyshed/domain/schemas/station';
import { searchBy } from '@tallyshed/domain/search';
import { isOpen } from '@tallyshed/domain/visit';
import { counted, dotted, listed } from '@tallyshed/domain/words';
import { Badge } from '../../components/Badge';
import { Facts } from '../../components/Card';
import { TickField } from '../../components/fields/ChoiceField';
import { TextField } from '../../components/fields/TextField';
import { WriteSheet } from '../../components/Form';
import { Arrived } from '../../components/Screen';
import { Empty } from '../../components/States';
import { useRead } from '../../hooks/useServer';
import { useSetup } from '../../hooks/useStation';
import { useVisits } from '../../hooks/useVisits';
import { addFirm, editFirm, userList } from '../../services/people.js';
import { Directory } from './Directory';

const search = searchBy(({ name, licenceNo }) => [name, licenceNo]);

const FirmSheet = ({ record: firm, onClose }) => (
  <WriteSheet
    title={firm?.name ?? 'Add firm'}
    schema={firm ? chaFirmEdit : chaFirm}
    values={{ name: firm?.name ?? '', licenceNo: firm?.licenceNo ?? '', active: firm?.active }}
    version={firm?.version}
    request={(values, edits) => (firm ? editFirm(firm.id, edits) : addFirm(values))}
    done="Firm saved"
    onClose={onClose}
  >
    <TextField name="name" label="Firm name" autoCapitalize="words" autoFocus={!firm} />
    <TextField name="licenceNo" label="Licence number" code />
    {firm && (
      <TickField name="active" label="Active" hint="Turning this off shuts the firm’s users out at once." />
    )}
    {firm && (
      <Facts
        of={{
          Users: listed(firm.users, 20) || 'None yet',
          'Open containers': listed(firm.boxes, 20) || 'None',
        }}
      />
    )}
  </WriteSheet>
);

const describe = (firm) => ({
  badge: <Badge tone={firm.active ? 'good' : 'neutral'}>{firm.active ? 'Active' : 'Deactivated'}</Badge>,
  lines: [
    `Licence ${firm.licenceNo}`,
    dotted(counted(firm.users.length, 'user'), counted(firm.boxes.length, 'open container')),
  ],
});

export function Firms() {
  const [{ firms }, visits] = [useSetup(), useVisits()];
  const withWork = (users) => (firm) => ({
    ...firm,
    users: users.filter(({ chaFirmId }) => chaFirmId === firm.id).map(({ name }) => name),
    boxes: visits.filter((visit) => visit.chaFirmId === firm.id && isOpen(visit)).map(({ number }) => number),
  });
  const empty = (
    <Empty
      icon="briefcase-outline"
      title="No CHA firms yet"
      detail="Add each firm that clears cargo here. Its agents see only its own containers."
    />
  );
  return (
    <Arrived read={useRead(userList())} title="CHA firms">
      {({ items }) => (
        <Directory
          title="CHA firms"
          add="Add firm"
          records={firms.map(withWork(items))}
          search={search}
          describe={describe}
          RecordSheet={FirmSheet}
          empty={empty}
        />
      )}
    </Arrived>
  );
}
