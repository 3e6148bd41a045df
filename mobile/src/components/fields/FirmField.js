import { useSetup } from '../../hooks/useStation';
import { PickField } from './ChoiceField';
import { useValueOf } from './useField';

/** Picks an active CHA firm. `none` words the choice of having no firm. */
export function FirmField({ none, ...props }) {
  const chosen = useValueOf('chaFirmId');
  const firms = useSetup()
    .firms.filter(({ id, active }) => active || id === chosen)
    .map(({ id, name, licenceNo }) => ({ value: id, title: name, detail: licenceNo }));
  return (
    <PickField
      name="chaFirmId"
      label="CHA firm"
      options={none ? [{ value: null, title: none }, ...firms] : firms}
      {...props}
    />
  );
}
