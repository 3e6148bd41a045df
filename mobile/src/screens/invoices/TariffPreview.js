import { suggestedLinesOf } from '@tallyshed/domain/billing';
import { decimal, oneOf, wholeNumber } from '@tallyshed/domain/schemas/fields';
import { LOAD_TYPES, SIZE_TYPES } from '@tallyshed/domain/vocabulary';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Section } from '../../components/Card';
import { namesAsOptions, optionsOf } from '../../components/Chips';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { CountField, DecimalField } from '../../components/fields/TextField';
import { FormContext } from '../../components/fields/useField';
import { Grid, Stack } from '../../components/Layout';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useNow, useSetup } from '../../hooks/useStation';
import { Charges } from './Charges';

const sampleBox = z.object({
  sizeType: oneOf(SIZE_TYPES),
  loadType: oneOf(LOAD_TYPES),
  days: wholeNumber(0, 3650),
  weightKg: decimal(8),
});

/** Prices a sample box with the very rule that suggests an invoice's lines. */
export function TariffPreview({ tariff }) {
  const [now, { station }] = [useNow(), useSetup()];
  const form = useSavingForm({
    schema: sampleBox,
    values: { sizeType: '40HC', loadType: 'FCL', days: 10, weightKg: '12000' },
    save() {},
  });
  const { data: box } = sampleBox.safeParse(useWatch({ control: form.control }));
  const visit = box && {
    ...box,
    cargoLines: [box],
    gateInAt: new Date(Date.parse(now) - box.days * 86_400_000).toISOString(),
  };
  const check = () => form.trigger();
  return (
    <Section title="Price a sample box">
      <FormContext value={form}>
        <Stack>
          <ChoiceField
            name="sizeType"
            label="Sample size"
            options={namesAsOptions(Object.keys(SIZE_TYPES))}
            fill
          />
          <ChoiceField name="loadType" label="Sample load" options={optionsOf(LOAD_TYPES)} fill />
          <Grid>
            <CountField name="days" label="Days on site" after={check} />
            <DecimalField name="weightKg" label="Cargo in kg" after={check} />
          </Grid>
          {visit && (
            <Charges
              lines={suggestedLinesOf({ visit, tariff, billed: [] }, now)}
              taxRatePct={station.taxRatePct}
              currency={station.currency}
            />
          )}
        </Stack>
      </FormContext>
    </Section>
  );
}
