import { FIELDS } from '@tallyshed/domain/imports/fields';
import { Card } from '../../components/Card';
import { optionsOf } from '../../components/Chips';
import { ChoiceField } from '../../components/fields/ChoiceField';

const APPLIES_TO = { dateOrder: 'dates', decimalMark: 'numbers' };

/** Asks about a format by one of the list's own cells. */
export const Question = ({ name, field, line, written, choices }) => (
  <Card>
    <ChoiceField
      name={name}
      label={`What does “${written}” mean?`}
      hint={`${FIELDS[field].label}, line ${line}. All the list’s ${APPLIES_TO[name]} are read the same way.`}
      options={optionsOf(choices)}
      fill
    />
  </Card>
);
