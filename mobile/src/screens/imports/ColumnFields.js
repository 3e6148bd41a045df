import { FIELDS } from '@tallyshed/domain/imports/fields';
import { columnLetters, fieldsOf } from '@tallyshed/domain/imports/kinds';
import { dotted } from '@tallyshed/domain/words';
import { Section } from '../../components/Card';
import { namesAsOptions } from '../../components/Chips';
import { Picker } from '../../components/fields/ChoiceField';
import { useField } from '../../components/fields/useField';
import { Grid } from '../../components/Layout';
import { Problem } from '../../components/Notice';
import { Loading } from '../../components/States';
import { useAction } from '../../hooks/useAction';
import { useLayout } from '../../hooks/useLayout';

/** Where the list stands in the file. Another choice has the file read again. */
export function TablePickers({ preview: { sheets, sheet, firstLines, headerLine }, onChoose }) {
  const reading = useAction(onChoose);
  const lines = firstLines.map(({ line, text }) => ({ value: line, title: `On line ${line}`, detail: text }));
  return (
    <>
      <Grid columns={sheets.length > 1 ? 2 : 1} gap="lg">
        {sheets.length > 1 && (
          <Picker
            label="Sheet"
            options={namesAsOptions(sheets)}
            value={sheet}
            onChange={(name) => reading.run({ sheet: name })}
          />
        )}
        <Picker
          label="Headings"
          options={[{ value: 0, title: 'None' }, ...lines]}
          value={headerLine}
          hint={!headerLine && 'The columns are guessed from their cells. Check each one.'}
          onChange={(line) => reading.run({ headerLine: line })}
        />
      </Grid>
      {reading.busy && <Loading />}
      <Problem {...reading} />
    </>
  );
}

export function ColumnFields({ kind, columns }) {
  const { value: chosen, onChange } = useField('columns');
  const options = [
    { value: null, title: 'Not imported' },
    ...fieldsOf(kind).map((field) => ({ value: field, title: FIELDS[field].label })),
  ];
  // A field has one column, so giving it another frees the first.
  const match = (index, field) =>
    onChange(chosen.map((other, place) => (place === index ? field : other === field ? null : other)));
  return (
    <Section title="What each column holds">
      <Grid columns={useLayout().wide ? 2 : 1} gap="lg">
        {columns.map(
          ({ heading, samples }, index) =>
            (heading !== '' || samples.length > 0) && (
              <Picker
                key={index}
                label={dotted(`Column ${columnLetters(index)}`, heading)}
                hint={dotted(...samples) || 'Empty'}
                options={options}
                value={chosen[index] ?? null}
                onChange={(field) => match(index, field)}
              />
            ),
        )}
      </Grid>
    </Section>
  );
}
