import { dateInWords } from '@tallyshed/domain/stationTime';
import { LOAD_TYPES } from '@tallyshed/domain/vocabulary';
import { dotted } from '@tallyshed/domain/words';
import { Chips, optionsOf } from '../../components/Chips';
import { DaysFilter } from '../../components/DaysFilter';
import { Labelled } from '../../components/Labelled';

const LOADS = [{ value: undefined, title: 'Both' }, ...optionsOf(LOAD_TYPES)];

export const filterInWords = ({ loadType, from, to, deliveredFrom }) =>
  dotted(
    loadType,
    from && `Arrived from ${dateInWords(from)}`,
    to && `Arrived by ${dateInWords(to)}`,
    deliveredFrom && `Delivered since ${dateInWords(deliveredFrom)}`,
  );

export const FilterSheet = ({ filter, onChange, onClose }) => (
  <DaysFilter
    labels={{ from: 'Arrived from', to: 'Arrived by' }}
    filter={filter}
    onChange={onChange}
    onClose={onClose}
  >
    <Labelled label="Load type">
      <Chips
        label="Load type"
        options={LOADS}
        value={filter.loadType}
        onChange={(loadType) => onChange({ loadType })}
        fill
      />
    </Labelled>
  </DaysFilter>
);
