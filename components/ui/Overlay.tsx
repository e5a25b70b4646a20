import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '@/providers/DeviceProvider';
import { PaletteScope, usePalette } from '@/providers/PaletteProvider';

import { TapShield } from './TapShield';
import { ToastOutlet } from './ToastOutlet';

export interface OverlayProps extends PropsWithChildren {
  open: boolean;
  title: string;
  onClose(): void;
  /** Once it has gone. iOS refuses a share or another modal any sooner. */
  onClosed?(): void;
}

const PLACES = {
  bottom: { rise: 160, openMs: 260, closeMs: 150, frame: { marginTop: 'auto', maxWidth: 640 } },
  centre: {
    rise: 24,
    openMs: 280,
    closeMs: 200,
    frame: { marginVertical: 'auto', maxWidth: 452, padding: 16 },
  },
} satisfies Record<string, { rise: number; openMs: number; closeMs: number; frame: ViewStyle }>;

const EASE_OUT = Easing.bezier(0.16, 1, 0.3, 1);

/** Tells an overlay that another has opened over it. */
const CoverContext = createContext<((covered: boolean) => void) | undefined>(undefined);

type PlacedProps = OverlayProps & { place: keyof typeof PLACES };

/** The scrim and motion that sheets and dialogs share. It costs nothing until it first opens. */
export function Overlay(props: PlacedProps) {
  const [needed, setNeeded] = useState(props.open);
  if (props.open && !needed) setNeeded(true);
  return needed && <AnimatedModal {...props} />;
}

function AnimatedModal({ open, title, onClose, onClosed, place, children }: PlacedProps) {
  const { rise, openMs, closeMs, frame } = PLACES[place];
  const reducedMotion = useReducedMotion();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [progress] = useState(() => new Animated.Value(0));
  const [shown, setShown] = useState(open);
  if (open && !shown) setShown(true);

  const [covered, setCovered] = useState(false);
  const coverOuter = use(CoverContext);
  useEffect(() => {
    if (!shown) return;
    coverOuter?.(true);
    return () => coverOuter?.(false);
  }, [shown, coverOuter]);

  const finishClosing = useEffectEvent(() => {
    setShown(false);
    // Android has no onDismiss.
    if (Platform.OS === 'android') onClosed?.();
  });

  useEffect(() => {
    if (!shown) return;
    const motion = Animated.timing(progress, {
      toValue: open ? 1 : 0,
      duration: reducedMotion ? 0 : open ? openMs : closeMs,
      easing: EASE_OUT,
      useNativeDriver: Platform.OS !== 'web',
    });
    motion.start(({ finished }) => finished && !open && finishClosing());
    return () => motion.stop();
  }, [open, shown, progress, reducedMotion, openMs, closeMs]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });

  return (
    <Modal
      visible={shown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // On web a covered modal loses its role, but screen readers could still reach it.
      aria-hidden={covered && Platform.OS === 'web'}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <PaletteScope>
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim, opacity: progress }]}
        />
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top + 24 }}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={onClose}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              frame,
              {
                width: '100%',
                alignSelf: 'center',
                flexShrink: 1,
                opacity: progress,
                transform: [{ translateY }],
              },
            ]}
          >
            <CoverContext value={setCovered}>{children}</CoverContext>
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastOutlet />
        <TapShield />
      </PaletteScope>
    </Modal>
  );
}
