import { stationProfile } from '@tallyshed/domain/schemas/station';
import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { PickField } from '../../components/fields/ChoiceField';
import { PhotoField } from '../../components/fields/PhotoField';
import { CountField, DecimalField, EmailField, TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/Form';
import { Columns, Stack } from '../../components/Layout';
import { Notice, Problem } from '../../components/Notice';
import { Arrived } from '../../components/Screen';
import { confirm } from '../../components/toasts';
import { useAction } from '../../hooks/useAction';
import { formValuesOf, useSavingForm } from '../../hooks/useSavingForm';
import { useRead, useWrite } from '../../hooks/useServer';
import { useSetup } from '../../hooks/useStation';
import { useUploads } from '../../hooks/useUploads';
import { editStation, sendTestMail, stationChoices } from '../../services/station.js';

function TestMail() {
  const write = useWrite();
  const [sent, setSent] = useState(null);
  const test = useAction(async () => {
    setSent(null);
    setSent(await write(sendTestMail()));
  });
  return (
    <Section title="Mail">
      <Button title="Send me a test mail" icon="mail-outline" busy={test.busy} onPress={test.run} />
      <Problem problem={test.problem} />
      {sent && (
        <Notice
          tone="good"
          title={`Sent to ${sent.to}`}
          detail={`The mail server answered: ${sent.answer}`}
        />
      )}
    </Section>
  );
}

function ProfileForm({ choices, navigation }) {
  const [{ station }, write, uploaded] = [useSetup(), useWrite(), useUploads()];
  const form = useSavingForm({
    schema: stationProfile,
    values: {
      ...formValuesOf(stationProfile, station),
      logoUrl: station.logoUrl,
      logo: station.logoUrl ? [station.logoUrl] : [],
    },
    version: station.version,
    async save(_values, edits) {
      const [logoUrl = null] = await uploaded(form.getValues('logo'));
      await write(editStation({ ...edits, logoUrl }));
      confirm('Station profile saved');
      navigation.goBack();
    },
  });
  const [zones, currencies] = useMemo(
    () => [
      choices.timeZones.map((zone) => ({ value: zone, title: zone.replaceAll('_', ' ') })),
      Object.entries(choices.currencies).map(([code, name]) => ({ value: code, title: `${code}, ${name}` })),
    ],
    [choices],
  );

  return (
    <FormScreen form={form} title="Station profile" narrow={false}>
      <Columns>
        <Section title="The station">
          <Stack gap="lg">
            <TextField name="name" label="Station name" autoCapitalize="words" />
            <TextField name="groupName" label="Group name" optional autoCapitalize="words" />
            <PickField
              name="timeZone"
              label="Time zone"
              options={zones}
              hint="Every time, “today” and the invoice year follow it."
            />
            <PickField
              name="currency"
              label="Currency"
              options={currencies}
              hint="Issued invoices keep the currency they were issued in."
            />
            <DecimalField name="taxRatePct" label="Default tax rate in %" hint="Enter 0 if there is none." />
            <CountField name="overdueHours" label="Hours until a box on the road is overdue" />
            <TestMail />
          </Stack>
        </Section>
        <Section title="On papers and mail">
          <Stack gap="lg">
            <TextField name="address" label="Address" optional multiline />
            <TextField name="phone" label="Phone" optional inputMode="tel" />
            <EmailField name="email" label="Email" optional />
            <TextField name="custodianCode" label="Customs custodian code" optional code />
            <TextField name="taxNumber" label="Tax number" optional code />
            <PhotoField name="logo" label="Logo" noun="Logo" none="No logo yet" most={1} logo />
          </Stack>
        </Section>
      </Columns>
    </FormScreen>
  );
}

export const StationProfile = ({ navigation }) => (
  <Arrived read={useRead(stationChoices())} title="Station profile">
    {(choices) => <ProfileForm choices={choices} navigation={navigation} />}
  </Arrived>
);
