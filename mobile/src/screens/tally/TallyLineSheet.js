import { shareOf } from '@tallyshed/domain/money';
import { tallyLine } from '@tallyshed/domain/schemas/cargo';
import { Button } from '../../components/Button';
import { PhotoField } from '../../components/fields/PhotoField';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/Form';
import { ConfirmButton } from '../../components/Opener';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useTalliedLine, useTallyActions } from '../../hooks/useTally';
import { tallyDraftOf } from '../../offline/drafts.js';
import { FoundFields, LocationField, MarksField, PackingFields, PaperFields } from '../shed/lineFields';

export const EDIT_PART = 'edit-';

/** A line that does not simply match: short, excess, damaged, or not on the manifest at all. */
export function TallyLineSheet({ visit, row: { id, expected }, onClose }) {
  const { startingFrom, keep, undo } = useTallyActions(visit);
  const tallied = useTalliedLine(visit.id, id);
  const form = useSavingForm({
    schema: tallyLine,
    values: tallied ?? startingFrom(expected),
    save(checked) {
      keep({ ...checked, place: form.getValues('place'), photos: [...form.getValues('photos')] });
      close();
    },
  });
  const draft = useFormDraft(form, tallyDraftOf(visit.id), EDIT_PART + id);

  function close() {
    draft.drop();
    onClose();
  }
  // Until someone types a weight, it follows the count in the manifest's proportion.
  function weighShare(packages) {
    const typedBefore =
      tallied &&
      expected &&
      tallied.weightKg !== shareOf(expected.weightKg, tallied.packages, expected.packages);
    if (!expected || typeof packages !== 'number' || typedBefore || form.getFieldState('weightKg').isTouched)
      return;
    form.setValue('weightKg', shareOf(expected.weightKg, packages, expected.packages));
  }
  function noneCame() {
    for (const [field, value] of Object.entries({
      packages: 0,
      damagedPackages: 0,
      weightKg: '0',
      condition: 'SHORT',
    }))
      form.setValue(field, value);
    form.submit();
  }
  function remove() {
    undo(id);
    close();
  }

  return (
    <FormSheet
      form={form}
      title={expected?.marks ?? tallied?.marks ?? 'Add cargo'}
      save="Confirm line"
      beside={expected && <Button title="None received" onPress={noneCame} />}
      onClose={close}
    >
      {!expected && <MarksField autoFocus={!tallied} />}
      <FoundFields
        manifestPackages={expected?.packages}
        autoFocus={Boolean(expected)}
        afterCount={weighShare}
      />
      <LocationField />
      <PackingFields />
      <TextField name="remark" label="Remark" optional multiline />
      <PhotoField name="photos" />
      {expected ? <MarksField label="Marks as found" /> : <PaperFields />}
      {tallied && (
        <ConfirmButton
          title={expected ? 'Mark as not tallied' : 'Remove line'}
          question="Take this line off the tally?"
          detail="Its counts, remark and photos go with it."
          yes="Take it off"
          onConfirm={remove}
        />
      )}
    </FormSheet>
  );
}
