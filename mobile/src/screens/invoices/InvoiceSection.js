import { useNavigation } from '@react-navigation/native';
import { moneyInWords } from '@tallyshed/domain/money';
import { dotted } from '@tallyshed/domain/words';
import { InvoiceStatus } from '../../components/Badge';
import { Line, Lines, Section } from '../../components/Card';
import { useCan, useSetup } from '../../hooks/useStation';

export function InvoiceSection({ history }) {
  const [navigation, { station }] = [useNavigation(), useSetup()];
  const bills = useCan()('bill');
  if (!history?.invoices.length) return null;
  return (
    <Section title="Invoices">
      <Lines>
        {history.invoices.map(({ id, number, status, total, currency, creditAllowed }) => (
          <Line
            key={id}
            title={number ?? 'Not issued'}
            detail={dotted(
              total && moneyInWords(total, currency ?? station.currency),
              status === 'ISSUED' && creditAllowed && 'Credit allowed',
            )}
            end={<InvoiceStatus status={status} />}
            onPress={bills ? () => navigation.navigate('Invoice', { id }) : undefined}
          />
        ))}
      </Lines>
    </Section>
  );
}
