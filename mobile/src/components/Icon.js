import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme';

/** Decoration only: whatever it stands beside carries the words. */
export const Icon = memo(function Icon({ name, size = 20, ink = 'text', color }) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color ?? colors.tones[ink]?.text ?? colors[ink]} />
    </View>
  );
});
