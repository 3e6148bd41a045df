import { periodInWords } from '@tallyshed/domain/billing';
import { amountOf, invoiceTotalsOf, moneyInFigures, moneyInWords } from '@tallyshed/domain/money';
import { Line, Lines } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useStationTime } from '../../hooks/useStation';
import { space } from '../../theme';

const sumInWords = (line, currency) =>
  `${line.qty} × ${[line.rate, amountOf(line)].map((amount) => moneyInFigures(amount, currency)).join(' = ')}`;

const isUnweighed = (line) => line.unit === 'PER_TONNE' && Number(line.qty) === 0;

/** Priced lines and their totals, by the rule that the server uses. With `onLine`, each line opens. */
export function Charges({ lines, taxRatePct, currency, gateInAt, onLine }) {
  const time = useStationTime();
  const { subtotal, tax, total } = invoiceTotalsOf(lines, taxRatePct ?? 0);
  const totals = {
    Subtotal: subtotal,
    [taxRatePct ? `Tax at ${Number(taxRatePct)}%` : 'Tax (no rate yet)']: tax,
    Total: total,
  };
  const detailOf = (line) =>
    isUnweighed(line)
      ? 'No weight is tallied yet. Enter the tonnes.'
      : [sumInWords(line, currency), periodInWords(line, gateInAt, time)].filter(Boolean).join('\n');

  return (
    <Lines>
      {lines.map((line, index) => (
        <Line
          key={index}
          {...(isUnweighed(line) && { icon: 'warning', ink: 'warning' })}
          title={line.description}
          detail={detailOf(line)}
          onPress={onLine && (() => onLine(index))}
        />
      ))}
      {!lines.length && (
        <Line
          title="No charges"
          detail={onLine ? 'Add a line for whatever is to be billed.' : 'Nothing is billed for this box.'}
        />
      )}
      <Stack gap="xs" style={{ padding: space.lg }}>
        {Object.entries(totals).map(([name, amount]) => (
          <Row key={name} spread wrap>
            <Text kind={name === 'Total' ? 'heading' : 'body'}>{name}</Text>
            <Text kind={name === 'Total' ? 'number' : 'figure'}>{moneyInWords(amount, currency)}</Text>
          </Row>
        ))}
      </Stack>
    </Lines>
  );
}
