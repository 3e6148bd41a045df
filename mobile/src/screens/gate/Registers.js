import { dateRange } from '@tallyshed/domain/schemas/containers';
import { DownloadButton, useDownload } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { DateField } from '../../components/fields/DateField';
import { FormContext } from '../../components/fields/useField';
import { Problem } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useToday } from '../../hooks/useStation';
import { gateRegister, shedStock, yardStock } from '../../services/papers.js';

const Register = ({ title, about, children }) => (
  <Section title={title}>
    <Card>
      <Text ink="muted">{about}</Text>
      {children}
    </Card>
  </Section>
);

export function Registers() {
  const [today, download] = [useToday(), useDownload()];
  const form = useSavingForm({
    schema: dateRange,
    values: { from: today, to: today },
    save: (days) => download(gateRegister(days)),
  });
  return (
    <Screen title="Registers" narrow>
      <Register
        title="Gate register"
        about="Every gate-in and gate-out, with truck, seal and damage. Each register is a CSV file that opens in Excel."
      >
        <FormContext value={form}>
          <DateField name="from" label="First day" />
          <DateField name="to" label="Last day" />
        </FormContext>
        <Problem problem={form.problem} retry={form.submit} />
        <Button
          title="Download gate register"
          icon="download-outline"
          kind="primary"
          busy={form.busy}
          onPress={form.submit}
        />
      </Register>
      <Register title="Yard stock" about="Every box on site now, with its slot and dwell days.">
        <DownloadButton title="Download yard stock" request={yardStock()} />
      </Register>
      <Register
        title="Shed stock"
        about="All cargo not yet delivered, with its balance and days in the shed."
      >
        <DownloadButton title="Download shed stock" request={shedStock()} />
      </Register>
    </Screen>
  );
}
