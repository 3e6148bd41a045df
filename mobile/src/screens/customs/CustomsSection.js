import { useNavigation } from '@react-navigation/native';
import { moneyInWords } from '@tallyshed/domain/money';
import { dateInWords } from '@tallyshed/domain/stationTime';
import { dotted } from '@tallyshed/domain/words';
import { Badge, CustomsStatus } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, Line, Lines, Section } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Photos } from '../../components/photos/Photos';
import { Text } from '../../components/Text';
import { useCan, useSetup } from '../../hooks/useStation';
import { space } from '../../theme';

/** A bill of entry with who last moved it, and its documents. */
export function EntryCard({ entry, children }) {
  const { currency } = useSetup().station;
  const cleared =
    entry.status === 'OUT_OF_CHARGE' && `Out of charge on ${dateInWords(entry.outOfChargeDate)}`;
  return (
    <Card style={{ gap: space.xs }}>
      <Row spread wrap>
        <Text kind="strong">Bill of entry {entry.beNumber}</Text>
        {entry.voidedAt ? <Badge>Voided</Badge> : <CustomsStatus status={entry.status} />}
      </Row>
      <Text kind="small">
        {dotted(dateInWords(entry.beDate), `Duty ${moneyInWords(entry.dutyAmount, currency)}`)}
      </Text>
      <Text kind="small">
        {dotted(cleared, `Recorded by ${entry.userName}`, !entry.docUrls.length && 'No documents attached')}
      </Text>
      <Photos photos={entry.docUrls} noun="Document" />
      {children}
    </Card>
  );
}

export function CustomsSection({ visit, history }) {
  const navigation = useNavigation();
  const files = useCan()('fileCustoms') && !visit.withdrawnAt;
  const entries = history?.customsEntries ?? [];
  const openEntry = (entryId) => navigation.navigate('CustomsEntry', { id: visit.id, entryId });
  const another = files && entries.length > 0 && visit.status !== 'DELIVERED' && (
    <Button kind="link" title="File another entry" onPress={openEntry} />
  );
  return (
    <Section title="Customs" action={another}>
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry}>
          {files && !entry.voidedAt && (
            <Button
              title="Update"
              label={`Update ${entry.beNumber}`}
              onPress={() => openEntry(entry.id)}
              style={{ marginTop: space.sm }}
            />
          )}
        </EntryCard>
      ))}
      {!entries.length && (
        <Lines>
          <Line title="Bill of entry" end={<CustomsStatus status={visit.customsStatus} />} />
        </Lines>
      )}
    </Section>
  );
}
