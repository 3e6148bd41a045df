import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { night } from '../../theme';
import { Button, IconButton } from '../Button';
import { Problem } from '../Notice';
import { Darkroom } from './Darkroom';

const NO_CAMERA = { message: 'The camera could not be started. You can still choose from the library.' };

/** A browser reports its camera ready before the first frame has come, so an early shot waits for that. */
async function shoot(camera, triesLeft = 30) {
  try {
    return await camera.takePictureAsync({ quality: 0.9, imageType: 'jpg' });
  } catch (cause) {
    if (cause.code !== 'ERR_CAMERA_NOT_READY' || !triesLeft)
      throw new Error('The camera took no picture. Try again, or choose from the library.', { cause });
    await new Promise((resolve) => setTimeout(resolve, 100));
    return shoot(camera, triesLeft - 1);
  }
}

/** The camera inside the app: Android may kill an app that sends its user out to the system's. */
export function Viewfinder({ onTaken, onClose }) {
  const camera = useRef();
  const [state, setState] = useState('starting');
  const [torch, setTorch] = useState(false);
  const shutter = useAction(async () => {
    const { uri } = await shoot(camera.current);
    await onTaken(uri);
    onClose();
  });
  const controls = (
    <>
      <IconButton
        icon={torch ? 'flashlight' : 'flashlight-outline'}
        label={torch ? 'Torch off' : 'Torch on'}
        color={night.text}
        onPress={() => setTorch(!torch)}
      />
      <Button
        title="Take photo"
        icon="camera"
        disabled={state !== 'ready'}
        busy={shutter.busy}
        onPress={shutter.run}
      />
    </>
  );
  return (
    <Darkroom title="Camera" onClose={onClose} controls={controls}>
      <CameraView
        ref={camera}
        facing="back"
        enableTorch={torch}
        onCameraReady={() => setState('ready')}
        onMountError={() => setState('failed')}
        style={{ flex: 1 }}
      />
      <Problem problem={state === 'failed' ? NO_CAMERA : shutter.problem} />
    </Darkroom>
  );
}
