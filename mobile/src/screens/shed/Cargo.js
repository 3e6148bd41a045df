import { Opener } from '../../components/Opener';
import { Arrived } from '../../components/Screen';
import { Empty } from '../../components/States';
import { useCan } from '../../hooks/useStation';
import { useVisit } from '../../hooks/useVisits';
import { AmendSheet, CargoLineCard } from './CargoLineCard';
import { LinesScreen } from './LinesScreen';

const AddMissed = ({ visit }) => (
  <Opener title="Add a missed line" icon="add">
    {(close) => <AmendSheet visit={visit} onClose={close} />}
  </Opener>
);

export function Cargo({ params }) {
  const isAdmin = useCan()('administer');
  return (
    <Arrived read={useVisit(params.id)} title="Cargo lines">
      {(visit) => (
        <LinesScreen
          title="Cargo lines"
          visit={visit}
          lines={visit.cargoLines}
          Card={CargoLineCard}
          empty={
            <Empty title="Nothing tallied yet" detail="Cargo lines appear once the box is de-stuffed." />
          }
          foot={isAdmin && visit.destuffedAt && <AddMissed visit={visit} />}
        />
      )}
    </Arrived>
  );
}
