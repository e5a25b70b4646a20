import { useMemo, useState, type PropsWithChildren } from 'react';
import { Animated, PanResponder, Platform, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useReducedMotion } from '@/providers/DeviceProvider';

const SWIPE_STARTS_AT = 12;
const DELETES_AT = 110;
const RETURN_MS = 150;

// Or a browser takes the sideways touch for its own scrolling.
const LEAVES_SCROLLING = Platform.select({ web: { touchAction: 'pan-y' } as ViewStyle });

/** Calls `onDelete` when its child is pulled far enough to the left. */
export function SwipeToDelete({ onDelete, children }: PropsWithChildren<{ onDelete(): void }>) {
  const reducedMotion = useReducedMotion();
  const [pull] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);

  const { panHandlers } = useMemo(() => {
    const slideBack = () => {
      setSwiping(false);
      Animated.timing(pull, {
        toValue: 0,
        duration: reducedMotion ? 0 : RETURN_MS,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    };
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        -dx > SWIPE_STARTS_AT && -dx > 2 * Math.abs(dy),
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (_, { dx }) => pull.setValue(Math.min(0, dx)),
      onPanResponderTerminate: slideBack,
      onPanResponderRelease: (_, { dx }) => {
        if (-dx < DELETES_AT) return slideBack();
        // The list gives this row to another item.
        pull.setValue(0);
        setSwiping(false);
        onDelete();
      },
    });
  }, [pull, reducedMotion, onDelete]);

  return (
    <View className="overflow-hidden rounded-lg">
      <View className="absolute inset-px items-end justify-center rounded-lg bg-danger pr-6">
        <Icon name="trash-2" tone="onAccent" />
      </View>
      <Animated.View
        style={[LEAVES_SCROLLING, { transform: [{ translateX: pull }] }]}
        {...panHandlers}
      >
        {/* A mouse that lets go over a button would otherwise click it. */}
        <View pointerEvents={swiping ? 'none' : 'auto'}>{children}</View>
      </Animated.View>
    </View>
  );
}
