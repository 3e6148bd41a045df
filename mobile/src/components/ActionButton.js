import { useDispatch } from 'react-redux';
import { saveFile } from '../device/saveFile';
import { useAction } from '../hooks/useAction';
import { ask } from '../offline/calls.js';
import { Button } from './Button';
import { Problem } from './Notice';
import { Sheet } from './Sheet';

/** A button that does something at once, and shows its failure with a retry. */
export function ActionButton({ act, ...props }) {
  const action = useAction(act);
  return (
    <>
      <Button {...props} busy={action.busy} onPress={action.run} />
      {action.problem && (
        <Sheet title={props.title} onClose={action.clear}>
          <Problem {...action} />
        </Sheet>
      )}
    </>
  );
}

export function useDownload() {
  const dispatch = useDispatch();
  return async (request) => saveFile(await dispatch(ask(request)));
}

export function DownloadButton({ request, ...props }) {
  const download = useDownload();
  return <ActionButton icon="download-outline" {...props} act={() => download(request)} />;
}
