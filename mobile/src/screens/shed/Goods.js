import { discrepanciesOf } from '@tallyshed/domain/cargo';
import { weightInWords } from '@tallyshed/domain/money';
import { searchBy } from '@tallyshed/domain/search';
import { counted, dotted, groupDigits } from '@tallyshed/domain/words';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { Empty } from '../../components/States';
import { Text } from '../../components/Text';

export const searchLines = searchBy((line) => [
  line.marks,
  line.houseBl,
  line.consignee ?? line.visit?.consignee,
  line.description,
  line.warehouseLoc,
  line.visit?.number,
]);

export const totalsInWords = ({ lines, packages, weightKg }) =>
  dotted(counted(lines, 'line'), counted(packages, 'package'), weightInWords(weightKg));

/** A line of cargo, wherever it is listed. In the shed it shows its balance as `count`, with a `note`. */
export function Goods({ line, count = line.packages, note }) {
  const amiss = discrepanciesOf(line);
  const papers = dotted(line.houseBl, line.consignee, line.description);
  return (
    <>
      <Text kind="strong" numberOfLines={3}>
        {line.marks}
      </Text>
      <Text>
        <Text kind="number">{groupDigits(count)}</Text>{' '}
        {dotted(line.packageType, note ?? weightInWords(line.weightKg), line.warehouseLoc)}
      </Text>
      {papers !== '' && (
        <Text kind="small" numberOfLines={2}>
          {papers}
        </Text>
      )}
      {amiss.length > 0 && (
        <Row wrap gap="xs">
          {amiss.map((words) => (
            <Badge key={words} tone="warning">
              {words}
            </Badge>
          ))}
        </Row>
      )}
    </>
  );
}

export const LinesMissing = () => (
  <Empty
    icon="cloud-offline-outline"
    title="This box’s lines need a connection"
    detail="They did not fit in this device’s offline store."
  />
);
