import { useState } from 'react';
import { Button } from './Button';
import { ConfirmSheet } from './Sheet';

/** A control with the sheet that it opens: `children` draws the sheet, given the way to close it. */
export function Opener({ as: Control = Button, children, ...props }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Control {...props} onPress={() => setOpen(true)} />
      {open && children(() => setOpen(false))}
    </>
  );
}

/** A button that puts a `question` before it acts. */
export const ConfirmButton = ({ question, detail, yes, onConfirm, ...button }) => (
  <Opener kind="danger" {...button}>
    {(close) => (
      <ConfirmSheet title={question} detail={detail} yes={yes} onConfirm={onConfirm} onClose={close} />
    )}
  </Opener>
);
