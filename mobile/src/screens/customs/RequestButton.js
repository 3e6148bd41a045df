import { deliveryRequest } from '@tallyshed/domain/schemas/customs';
import { addDays } from '@tallyshed/domain/stationTime';
import { DateField } from '../../components/fields/DateField';
import { TextField } from '../../components/fields/TextField';
import { WriteSheet } from '../../components/Form';
import { Opener } from '../../components/Opener';
import { Text } from '../../components/Text';
import { formValuesOf } from '../../hooks/useSavingForm';
import { useToday } from '../../hooks/useStation';
import { requestDelivery } from '../../services/customs.js';

export function RequestButton({ visit, kind }) {
  const values = formValuesOf(deliveryRequest, { date: addDays(useToday(), 1), ...visit.deliveryRequest });
  return (
    <Opener
      title={visit.deliveryRequest ? 'Change delivery request' : 'Request delivery'}
      icon="calendar-outline"
      kind={kind}
    >
      {(close) => (
        <WriteSheet
          title="Request delivery"
          save="Send request"
          schema={deliveryRequest}
          values={values}
          request={(body) => requestDelivery(visit.id, body)}
          done="Delivery requested"
          onClose={close}
        >
          <Text>
            The station’s operators see this in their work. Cargo still leaves only once it is cleared and
            paid for.
          </Text>
          <DateField name="date" label="Delivery date" />
          <TextField name="note" label="Note" optional multiline />
        </WriteSheet>
      )}
    </Opener>
  );
}
