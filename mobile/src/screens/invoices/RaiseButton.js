import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '../../components/ActionButton';
import { useWrite } from '../../hooks/useServer';
import { raiseInvoice } from '../../services/invoices.js';

/** Opens the box's draft, raising one first if it has none. `copyOf` starts it from a cancelled invoice. */
export function RaiseButton({ visit, draftId, copyOf, ...button }) {
  const [navigation, write] = [useNavigation(), useWrite()];
  async function openDraft() {
    const id = draftId ?? (await write(raiseInvoice({ containerId: visit.id, copyOf }))).id;
    navigation.navigate('Invoice', { id });
  }
  return (
    <ActionButton
      title={draftId ? 'Open draft invoice' : 'Create invoice'}
      icon="receipt-outline"
      {...button}
      act={openDraft}
    />
  );
}
