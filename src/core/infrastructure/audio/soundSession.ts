import { setAudioModeAsync } from 'expo-audio';

/** Always the whole mode, since a field that is left out is reset. */
export const applyAudioMode = (shouldPlayInBackground: boolean) =>
  setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground,
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
  });
