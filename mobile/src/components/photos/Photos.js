import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { sourceOf } from '../../offline/photos.js';
import { corner, night, themed } from '../../theme';
import { Button, IconButton } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Tap } from '../Tap';
import { Darkroom } from './Darkroom';

const useStyles = themed((colors) => ({
  thumbnail: {
    width: 72,
    height: 72,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: corner.card,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  fill: { flex: 1 },
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));

/** `photo` is an upload's URL, or the name of a file on this device. */
export function Photo({ photo, fit, label }) {
  const [dispatch, styles] = [useDispatch(), useStyles()];
  const [source, setSource] = useState();
  useEffect(() => {
    dispatch(sourceOf(photo)).then(setSource, () => setSource(null));
  }, [dispatch, photo]);

  if (source === null) {
    return (
      <View accessible role="img" aria-label="This photo needs a connection" style={styles.missing}>
        <Icon name="cloud-offline-outline" color={night.outline} size={28} />
      </View>
    );
  }
  // Kept out of the disk cache, since phones are shared.
  return (
    source && (
      <Image
        source={source}
        accessibilityLabel={label}
        contentFit={fit}
        cachePolicy="memory"
        onError={() => setSource(null)}
        style={styles.fill}
      />
    )
  );
}

/** Thumbnails that open full screen. With `onRemove`, the viewer can take one out. */
export function Photos({ photos, noun = 'Photo', fit = 'cover', onRemove }) {
  const styles = useStyles();
  const [open, setOpen] = useState(null);
  if (!photos.length) return null;
  const nameOf = (index) => `${noun} ${index + 1} of ${photos.length}`;
  const step = (by, icon, label) =>
    photos.length > 1 && (
      <IconButton
        icon={icon}
        label={label}
        color={night.text}
        onPress={() => setOpen((open + by + photos.length) % photos.length)}
      />
    );

  function remove() {
    onRemove(photos[open]);
    setOpen(null);
  }
  const controls = (
    <>
      {step(-1, 'chevron-back', 'Previous')}
      {onRemove && <Button title="Remove" icon="trash-outline" onPress={remove} />}
      {step(1, 'chevron-forward', 'Next')}
    </>
  );
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <Tap key={photo} label={nameOf(index)} onPress={() => setOpen(index)} style={styles.thumbnail}>
          <Photo photo={photo} fit={fit} label={noun} />
        </Tap>
      ))}
      {photos[open] && (
        <Darkroom title={nameOf(open)} onClose={() => setOpen(null)} controls={controls}>
          <Photo key={photos[open]} photo={photos[open]} fit="contain" label={nameOf(open)} />
        </Darkroom>
      )}
    </Row>
  );
}
