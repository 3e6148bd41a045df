import { moneyInWords } from '@tallyshed/domain/money';
import { payment } from '@tallyshed/domain/schemas/invoices';
import { TimeField } from '../../components/fields/DateField';
import { TextField } from '../../components/fields/TextField';
import { WriteSheet } from '../../components/Form';
import { Opener } from '../../components/Opener';
import { Text } from '../../components/Text';
import { changeInvoice } from '../../services/invoices.js';

export const MarkPaidButton = ({ invoice: { id, number, version, total, billTo }, currency, ...button }) => (
  <Opener title="Mark paid" icon="checkmark" {...button}>
    {(close) => (
      <WriteSheet
        title={`Payment of ${number}`}
        save="Record payment"
        schema={payment}
        values={{ paidAt: undefined, paymentRef: '' }}
        version={version}
        request={(values, edits) => changeInvoice(id, { ...values, ...edits, status: 'PAID' })}
        done={`${number} marked paid`}
        onClose={close}
      >
        <Text>
          {moneyInWords(total, currency)} in full, from {billTo}.
        </Text>
        <TextField
          name="paymentRef"
          label="Reference"
          optional
          hint="A transfer, cheque or receipt number."
          code
          autoFocus
        />
        <TimeField name="paidAt" label="Paid on" />
      </WriteSheet>
    )}
  </Opener>
);
