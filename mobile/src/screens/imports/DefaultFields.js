import { FIELDS } from '@tallyshed/domain/imports/fields';
import { IMPORT_KINDS } from '@tallyshed/domain/imports/kinds';
import { LOAD_TYPES, SIZE_TYPES } from '@tallyshed/domain/vocabulary';
import { Section } from '../../components/Card';
import { namesAsOptions, optionsOf } from '../../components/Chips';
import { ChoiceField, PickField } from '../../components/fields/ChoiceField';
import { DateField } from '../../components/fields/DateField';
import { FirmField } from '../../components/fields/FirmField';
import { TextField } from '../../components/fields/TextField';
import { Grid } from '../../components/Layout';
import { useLayout } from '../../hooks/useLayout';

const OPTIONS = {
  sizeType: optionsOf(SIZE_TYPES),
  loadType: optionsOf(LOAD_TYPES),
  settled: namesAsOptions(['Yes', 'No']),
};

function DefaultField({ name, ...props }) {
  const field = { name, label: FIELDS[name].label, ...props };
  if (name === 'chaFirmId') return <FirmField {...field} none="No firm yet" />;
  if (name === 'arrivalDate') return <DateField {...field} />;
  if (!OPTIONS[name]) return <TextField {...field} />;
  if (props.optional)
    return <PickField {...field} options={[{ value: null, title: 'Not set' }, ...OPTIONS[name]]} />;
  return <ChoiceField {...field} options={OPTIONS[name]} fill />;
}

/** A field for each value that the list has no column for, or that some of its rows need. */
export function DefaultFields({ kind, rows, columns, given }) {
  const { settable, required } = IMPORT_KINDS[kind];
  const { wide } = useLayout();
  const isLacking = (name) =>
    rows.some(({ problems }) => problems.some(({ field, blank }) => blank && field === name));
  const offered = settable.filter((name) => !columns.includes(name) || given[name] || isLacking(name));
  if (!offered.length) return null;
  return (
    <Section title="Set once what the list lacks">
      <Grid columns={wide ? 2 : 1} gap="lg">
        {offered.map((name) => (
          <DefaultField
            key={name}
            name={name}
            optional={columns.includes(name) || !required.includes(name)}
            hint={
              (columns.includes(name) && 'For the rows that have none.') ||
              (name === 'settled' && 'Yes counts every box as paid, and free to leave once cleared.')
            }
          />
        ))}
      </Grid>
    </Section>
  );
}
