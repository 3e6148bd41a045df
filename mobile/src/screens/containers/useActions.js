import { useNavigation } from '@react-navigation/native';
import { judgeWithdrawal } from '@tallyshed/domain/corrections';
import { judgeDeliveryStart } from '@tallyshed/domain/delivery';
import { judgeDestuffStart, judgeUnopened } from '@tallyshed/domain/destuff';
import { nextMovementOf } from '@tallyshed/domain/movements';
import { isCleared } from '@tallyshed/domain/visit';
import { useSelector } from 'react-redux';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { ReasonButton } from '../../components/Form';
import { confirm } from '../../components/toasts';
import { useWrite } from '../../hooks/useServer';
import { useCan } from '../../hooks/useStation';
import { tallyDraftOf } from '../../offline/drafts.js';
import { editContainer, withdrawContainer } from '../../services/containers.js';
import { releaseHold } from '../../services/customs.js';
import { RequestButton } from '../customs/RequestButton';
import { RaiseButton } from '../invoices/RaiseButton';

const Release = ({ visit, kind }) => (
  <ReasonButton
    title="Release hold"
    kind={kind}
    icon="lock-open-outline"
    detail="The container returns to the status that it had. A customs entry that is still held goes on blocking de-stuffing and delivery."
    request={(body) => releaseHold(visit.id, body)}
    done="Hold released"
  />
);

const Withdraw = ({ visit }) => (
  <ReasonButton
    title="Withdraw container"
    kind="danger"
    detail="For a box that never came. It leaves the lists, and its number is free again."
    request={(body) => withdrawContainer(visit.id, body)}
    done="Container withdrawn"
  />
);

function DestuffSwitch({ visit: { id, version, destuffEnabled } }) {
  const write = useWrite();
  async function flip() {
    await write(editContainer(id, { version, destuffEnabled: !destuffEnabled }));
    confirm(destuffEnabled ? 'De-stuffing turned off' : 'De-stuffing enabled');
  }
  return (
    <ActionButton
      title={destuffEnabled ? 'Turn off de-stuffing' : 'Enable de-stuffing'}
      icon="toggle-outline"
      act={flip}
    />
  );
}

function Opens({ visit, screen, entryId, ...button }) {
  const navigation = useNavigation();
  return <Button {...button} onPress={() => navigation.navigate(screen, { id: visit.id, entryId })} />;
}

const opens = (screen, title, icon, verdict) => ({ As: Opens, screen, title, icon, verdict });

/** What this role can do with the box: the one obvious `next` step, and the `others`, disabled ones with their reason. */
export function useActions(visit, history) {
  const can = useCan();
  const tallying = useSelector((state) => Boolean(state.drafts[tallyDraftOf(visit.id)]?.head));
  if (visit.withdrawnAt) return { next: null, others: [] };

  const [handles, files, isAdmin] = ['handleContainers', 'fileCustoms', 'administer'].map(can);
  const [destuff, delivery, movement] = [
    judgeDestuffStart(visit),
    judgeDeliveryStart(visit),
    nextMovementOf(visit),
  ];
  const [unopened, undelivered] = [judgeUnopened(visit).ok, visit.status !== 'DELIVERED'];
  const draftId = history?.invoices.find(({ status }) => status === 'DRAFT')?.id;
  const entryId = history?.customsEntries.find(
    ({ status, voidedAt }) => status !== 'OUT_OF_CHARGE' && !voidedAt,
  )?.id;
  const customs = opens(
    'CustomsEntry',
    entryId ? 'Update customs entry' : 'File customs entry',
    'document-text-outline',
  );

  // In order of urgency: the first that is `due` goes under the thumb.
  const offered = Object.entries({
    release: isAdmin && visit.status === 'HOLD' && { As: Release, due: movement !== 'GATE_IN' },
    destuff: handles &&
      unopened && {
        ...opens('Tally', tallying ? 'Resume de-stuff' : 'Start de-stuff', 'clipboard-outline', destuff),
        due: destuff.ok,
      },
    deliver: handles &&
      undelivered && { ...opens('Delivery', 'Deliver', 'exit-outline', delivery), due: delivery.ok },
    move: handles &&
      movement && {
        ...opens('Movement', 'Record movement', 'swap-horizontal'),
        due: movement !== 'YARD_SHIFT' || !isAdmin,
      },
    file: files && undelivered && (entryId || !visit.customsStatus) && { ...customs, entryId, due: true },
    invoice: can('bill') && {
      As: RaiseButton,
      draftId,
      due: !isAdmin || (isCleared(visit) && visit.invoiceGate === 'NO_INVOICE'),
    },
    request: files && undelivered && { As: RequestButton, due: !isAdmin && isCleared(visit) },
    enable: isAdmin && unopened && visit.loadType === 'FCL' && { As: DestuffSwitch },
    withdraw: isAdmin && judgeWithdrawal(visit).ok && { As: Withdraw },
  }).filter(([, action]) => action);

  const first = offered.find(([, { due }]) => due);
  const drawn = ([name, { As, due, ...props }], kind) => (
    <As key={name} kind={kind} visit={visit} {...props} />
  );
  return {
    next: first && drawn(first, 'primary'),
    others: offered.filter((action) => action !== first).map((action) => drawn(action, 'secondary')),
  };
}
