import { FIELDS } from '@tallyshed/domain/imports/fields';
import { IMPORT_KINDS } from '@tallyshed/domain/imports/kinds';
import { columnsForm } from '@tallyshed/domain/schemas/imports';
import { allow, refuse } from '@tallyshed/domain/verdict';
import { counted, dotted, listed } from '@tallyshed/domain/words';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/Form';
import { useSavingForm } from '../../hooks/useSavingForm';
import { CallError } from '../../services/http.js';
import { ColumnFields, TablePickers } from './ColumnFields';
import { DefaultFields } from './DefaultFields';
import { Question } from './Question';
import { StepHeading } from './StepHeading';

const fieldsIn = (preview) => preview.columns.map(({ field }) => field);
const answersIn = (preview) =>
  Object.fromEntries(preview.questions.map(({ name, answer }) => [name, answer]));

function verdictOf(preview, unmatched) {
  if (!preview.rows.length) return refuse('NO_ROWS', 'There are no rows under the headings.');
  const labels = unmatched.map((field) => FIELDS[field].label);
  return labels.length ? refuse('NO_COLUMN', `Choose the column for ${listed(labels)}.`) : allow();
}

export function ColumnsStep({ kind, flow, head }) {
  const { list, preview } = flow;
  const { required, settable } = IMPORT_KINDS[kind];
  const defaultsIn = (values) =>
    Object.fromEntries(settable.map((field) => [field, values?.[field] ?? null]));
  const asRead = {
    columns: fieldsIn(preview),
    defaults: defaultsIn(list.choices.defaults),
    ...answersIn(preview),
  };

  const form = useSavingForm({
    schema: columnsForm(kind, preview),
    values: { ...asRead, ...asRead.defaults },
    async save({ columns, dateOrder, decimalMark, ...values }) {
      const changed = Object.entries({
        columns,
        dateOrder,
        decimalMark,
        defaults: defaultsIn(values),
      }).filter(([name, value]) => value && JSON.stringify(value) !== JSON.stringify(asRead[name]));
      const { questions } = changed.length ? await flow.choose(Object.fromEntries(changed)) : preview;
      if (questions.some(({ answer }) => !answer))
        throw new CallError(422, { message: 'These columns raise a question. Answer it at the top.' });
      flow.change({ step: 'preview' });
    },
  });
  const columns = useWatch({ control: form.control, name: 'columns' });

  async function chooseTable(choices) {
    const next = await flow.choose({
      headerLine: null,
      columns: null,
      dateOrder: null,
      decimalMark: null,
      ...choices,
    });
    flow.change({ unticked: [] });
    form.reset({ ...defaultsIn(form.getValues()), columns: fieldsIn(next), ...answersIn(next) });
  }

  return (
    <FormScreen
      {...head}
      form={form}
      kept
      save="Preview"
      verdict={verdictOf(
        preview,
        required.filter((field) => !settable.includes(field) && !columns.includes(field)),
      )}
      beside={<Button title="Another list" onPress={() => flow.change({ step: 'source' })} />}
    >
      <StepHeading
        number={2}
        title="Confirm the columns"
        detail={dotted(list.name, counted(preview.rows.length, 'row'))}
      />
      {preview.questions
        .filter(({ field }) => columns.includes(field))
        .map((question) => (
          <Question key={question.name} {...question} />
        ))}
      <TablePickers preview={preview} onChoose={chooseTable} />
      <DefaultFields kind={kind} rows={preview.rows} columns={columns} given={asRead.defaults} />
      <ColumnFields kind={kind} columns={preview.columns} />
    </FormScreen>
  );
}
