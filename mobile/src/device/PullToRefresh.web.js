import { useRef } from 'react';
import { ActivityIndicator, View } from 'react-native';

const PULL = 80;

/** React Native's RefreshControl does nothing in a browser. A list wraps itself in this, as `children`. */
export function PullToRefresh({ refreshing, onRefresh, tintColor, children }) {
  const start = useRef(null);
  const heightOf = ({ nativeEvent }) => nativeEvent.changedTouches[0].pageY;
  return (
    <View
      style={{ flex: 1 }}
      onTouchStart={(event) =>
        (start.current = event.currentTarget.lastChild.scrollTop > 0 ? null : heightOf(event))
      }
      onTouchEnd={(event) => start.current !== null && heightOf(event) - start.current > PULL && onRefresh()}
    >
      {refreshing && <ActivityIndicator color={tintColor} aria-label="Refreshing" style={{ padding: 8 }} />}
      {children}
    </View>
  );
}
