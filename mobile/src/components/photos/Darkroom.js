import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '../../device/Overlay';
import { night, space } from '../../theme';
import { IconButton } from '../Button';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: night.ground },
  head: { padding: space.xs, paddingLeft: space.lg },
  title: { color: night.text },
  foot: { justifyContent: 'center', padding: space.lg },
});

/** The whole screen, dark, for the camera and for looking at a photo. */
export function Darkroom({ title, onClose, controls, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.room, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={styles.head}>
          <Text kind="heading" grow style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" color={night.text} onPress={onClose} />
        </Row>
        <Stack grow>{children}</Stack>
        <Row gap="lg" style={styles.foot}>
          {controls}
        </Row>
      </View>
    </Overlay>
  );
}
