import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { corner, space, themed } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const useStyles = themed((colors) => ({
  toast: {
    maxWidth: 480,
    marginHorizontal: space.lg,
    padding: space.md,
    borderRadius: corner.card,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));

function Confirmation({ words }) {
  return (
    <Row role="status" style={useStyles().toast}>
      <Icon name="checkmark-circle" ink="onPrimary" />
      <Text kind="strong" ink="onPrimary">
        {words}
      </Text>
    </Row>
  );
}

const config = { success: ({ text1, isVisible }) => (isVisible ? <Confirmation words={text1} /> : null) };

export const Toasts = () => (
  <Toast config={config} position="bottom" bottomOffset={useSafeAreaInsets().bottom + 88} swipeable={false} />
);

export const clearToast = () => Toast.hide();

/** Says that something is done, to the eye, the hand and a screen reader. */
export function confirm(words) {
  Toast.show({ text1: words, visibilityTime: 3500 });
  AccessibilityInfo.announceForAccessibility(words);
  // Some phones have nothing to buzz with.
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
}
