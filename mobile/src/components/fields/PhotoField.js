import { LIMITS } from '@tallyshed/domain/limits';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { mayUseCamera, pickPictures, shrink } from '../../device/pictures';
import { useAction } from '../../hooks/useAction';
import { keepPhoto } from '../../offline/photos.js';
import { Button } from '../Button';
import { Labelled } from '../Labelled';
import { Grid } from '../Layout';
import { Notice, Problem } from '../Notice';
import { Photos } from '../photos/Photos';
import { Viewfinder } from '../photos/Viewfinder';
import { useField } from './useField';

function noteOn({ camera, library }) {
  if (camera && library) return 'Camera and photo access are both off. You can save without photos.';
  if (camera) return 'Camera access is off. You can still choose from the library.';
  return library && 'Photo access is off. You can still use the camera.';
}

const unreadable = (cause) =>
  Promise.reject(new Error('That file is not a picture that this device can read.', { cause }));

/** Its value is a list of photos: names of files on the device, or URLs of those uploaded before. */
export function PhotoField({
  name,
  label = 'Photos',
  noun = 'Photo',
  none = 'No photos attached',
  most = LIMITS.photos,
  logo,
}) {
  const { value: photos, onChange, error, holdSave } = useField(name);
  const dispatch = useDispatch();
  const [denied, setDenied] = useState({});
  const [aiming, setAiming] = useState(false);
  const room = most - photos.length;
  const extension = logo ? 'png' : 'jpg';

  async function add(uris) {
    let all = photos;
    for (const uri of uris.slice(0, room)) {
      all = [...all, await dispatch(keepPhoto(await shrink(uri, extension).catch(unreadable), extension))];
      onChange(all);
    }
    if (uris.length > room) throw new Error(`Only ${most} can be attached, so the rest were left out.`);
  }
  const camera = useAction(async () => {
    const allowed = await mayUseCamera();
    setDenied({ ...denied, camera: !allowed });
    setAiming(allowed);
  });
  const library = useAction(async () => {
    const uris = await pickPictures(room).catch(unreadable);
    setDenied({ ...denied, library: !uris });
    await holdSave(add(uris ?? []));
  });

  const hint = photos.length ? `${photos.length} of ${most}. Open one to look closer or remove it.` : none;
  return (
    <Labelled label={label} optional hint={hint} error={error}>
      <Photos
        photos={photos}
        noun={noun}
        fit={logo ? 'contain' : 'cover'}
        onRemove={(gone) => onChange(photos.filter((photo) => photo !== gone))}
      />
      {Boolean(noteOn(denied)) && <Notice tone="warning" title={noteOn(denied)} />}
      <Problem problem={camera.problem ?? library.problem} />
      {room > 0 && (
        <Grid>
          {!logo && <Button title="Camera" icon="camera-outline" busy={camera.busy} onPress={camera.run} />}
          <Button
            title={logo ? 'Choose logo' : 'Library'}
            icon="images-outline"
            busy={library.busy}
            onPress={library.run}
          />
        </Grid>
      )}
      {aiming && <Viewfinder onTaken={(uri) => holdSave(add([uri]))} onClose={() => setAiming(false)} />}
    </Labelled>
  );
}
