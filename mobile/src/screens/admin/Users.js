import { invitation, userProfile } from '@tallyshed/domain/schemas/station';
import { searchBy } from '@tallyshed/domain/search';
import { ROLES } from '@tallyshed/domain/vocabulary';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Badge } from '../../components/Badge';
import { optionsOf } from '../../components/Chips';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { FirmField } from '../../components/fields/FirmField';
import { EmailField, TextField } from '../../components/fields/TextField';
import { useValueOf } from '../../components/fields/useField';
import { WriteSheet } from '../../components/Form';
import { Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ConfirmButton } from '../../components/Opener';
import { Arrived } from '../../components/Screen';
import { confirm } from '../../components/toasts';
import { useRead, useWrite } from '../../hooks/useServer';
import { useSetup, useStationTime } from '../../hooks/useStation';
import { editUser, endSessions, inviteAgain, inviteUser, userList } from '../../services/people.js';
import { Directory } from './Directory';

const search = searchBy(({ name, email, role }) => [name, email, role]);

const ROLE_HINTS = {
  operator: 'Records movements, de-stuffs and delivers.',
  cha: 'Files customs entries for their own firm’s containers.',
  accounts: 'Raises invoices and records payments.',
  admin: 'Can do everything, set-up included.',
};

function ProfileFields() {
  const role = useValueOf('role');
  const hasFirms = useSetup().firms.some(({ active }) => active);
  return (
    <>
      <TextField name="name" label="Name" autoCapitalize="words" />
      <ChoiceField name="role" label="Role" options={optionsOf(ROLES)} hint={ROLE_HINTS[role]} fill />
      {role === 'cha' && <FirmField hint={!hasFirms && 'Add the firm under CHA firms first.'} />}
    </>
  );
}

function Access({ user: { id, name, active }, onDone }) {
  const write = useWrite();
  const [done, setDone] = useState(null);
  const setActive = (wanted) => async () => {
    await write(editUser(id, { active: wanted }));
    confirm(`${name} ${wanted ? 'reactivated' : 'deactivated'}`);
    onDone();
  };
  // These leave the sheet open with whatever was typed in it, and it would hide a toast.
  const doing = (request, words) => () => write(request).then(() => setDone(words));
  if (!active) return <ActionButton title="Reactivate" act={setActive(true)} />;
  return (
    <Stack gap="sm">
      {done && <Notice tone="good" title={done} />}
      <ActionButton
        title="Send the invitation again"
        icon="mail-outline"
        act={doing(inviteAgain(id), 'Invitation sent')}
      />
      <ConfirmButton
        title="Sign out everywhere"
        kind="secondary"
        icon="phone-portrait-outline"
        question={`Sign ${name} out everywhere?`}
        detail="For a lost phone. They can sign in again, and work waiting on a device is kept."
        yes="End their sessions"
        onConfirm={doing(endSessions(id), 'Sessions ended')}
      />
      <ConfirmButton
        title="Deactivate"
        question={`Deactivate ${name}?`}
        detail="They lose access at once. Their records stay, and you can reactivate them."
        yes="Deactivate account"
        onConfirm={setActive(false)}
      />
    </Stack>
  );
}

function UserSheet({ record: user, onClose }) {
  if (!user) {
    return (
      <WriteSheet
        title="Invite someone"
        save="Send invitation"
        schema={invitation}
        values={{ email: '', name: '', role: 'operator', chaFirmId: null }}
        request={inviteUser}
        done="Invitation sent"
        onClose={onClose}
      >
        <EmailField name="email" label="Work email" autoFocus />
        <ProfileFields />
      </WriteSheet>
    );
  }
  const { name, role, chaFirmId } = user;
  return (
    <WriteSheet
      title={user.email}
      schema={userProfile}
      values={{ name, role, chaFirmId }}
      version={user.version}
      request={(_values, edits) => editUser(user.id, edits)}
      done="Account saved"
      onClose={onClose}
    >
      <ProfileFields />
      <Access user={user} onDone={onClose} />
    </WriteSheet>
  );
}

export function Users() {
  const [time, { firms }] = [useStationTime(), useSetup()];
  const describe = (user) => ({
    badge: user.active ? <Badge tone="info">{ROLES[user.role]}</Badge> : <Badge>Deactivated</Badge>,
    lines: [
      user.email,
      firms.find(({ id }) => id === user.chaFirmId)?.name,
      user.lastSignedInAt
        ? `Last signed in ${time.dateTime(user.lastSignedInAt)}`
        : `Invited ${time.dateTime(user.invitedAt ?? user.createdAt)}`,
    ],
  });
  return (
    <Arrived read={useRead(userList())} title="Users">
      {({ items }) => (
        <Directory
          title="Users"
          add="Invite someone"
          records={items}
          search={search}
          describe={describe}
          RecordSheet={UserSheet}
        />
      )}
    </Arrived>
  );
}
