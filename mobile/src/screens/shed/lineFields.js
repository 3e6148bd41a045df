import { conditionOf } from '@tallyshed/domain/cargo';
import { CONDITIONS } from '@tallyshed/domain/vocabulary';
import { useContext } from 'react';
import { optionsOf } from '../../components/Chips';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { CountField, DecimalField, TextField } from '../../components/fields/TextField';
import { FormContext } from '../../components/fields/useField';
import { Grid } from '../../components/Layout';
import { useSetup } from '../../hooks/useStation';

/** The fields that the manifest, the tally and an amendment share. */

export const MarksField = (props) => (
  <TextField name="marks" label="Marks" autoCapitalize="characters" {...props} />
);

export const PackingFields = () => (
  <>
    <TextField name="packageType" label="Package type" suggestions={useSetup().lists.PACKAGE_TYPE} />
    <DecimalField name="weightKg" label="Weight in kg" />
  </>
);

export const PaperFields = () => (
  <>
    <TextField name="houseBl" label="House B/L" optional code />
    <TextField name="consignee" label="Consignee" optional autoCapitalize="words" />
    <TextField name="description" label="Description" optional />
  </>
);

export const LocationField = (props) => (
  <TextField
    name="warehouseLoc"
    label="Shed location"
    code
    suggestions={useSetup().lists.SHED_LOCATION}
    {...props}
  />
);

/** The counts as found. The condition follows them, and can still be set by hand. */
export function FoundFields({ manifestPackages, autoFocus, afterCount }) {
  const { getValues, setValue } = useContext(FormContext);
  function followCounts() {
    const { packages, damagedPackages } = getValues();
    if (typeof packages === 'number')
      setValue('condition', conditionOf({ packages, damagedPackages, manifestPackages, condition: 'GOOD' }));
  }
  function counted(packages) {
    followCounts();
    afterCount?.(packages);
  }
  return (
    <>
      <Grid>
        <CountField
          name="packages"
          label="Packages received"
          hint={manifestPackages > 0 && `${manifestPackages} on the manifest`}
          autoFocus={autoFocus}
          after={counted}
        />
        <CountField name="damagedPackages" label="Of them damaged" after={followCounts} />
      </Grid>
      <ChoiceField name="condition" label="Condition" options={optionsOf(CONDITIONS)} fill />
    </>
  );
}
