import { getAvailableVoicesAsync, speak, stop, type Voice, type WebVoice } from 'expo-speech';

import type { Performer } from '@/src/core/application/audio/soundStage';

import { applyAudioMode } from './soundSession';

/** A browser without voices never answers. */
const VOICE_LIST_MS = 1500;

/** Some faults bring no callback at all. This is far longer than any voice takes. */
const longestSpeechMs = (text: string) => 5000 + text.length * 200;

/** Such a voice fails offline and sends the text to its maker. On Android only its id tells. */
const isRemote = (voice: Voice | WebVoice) =>
  'localService' in voice ? !voice.localService : voice.identifier.endsWith('-network');

const isLocalArabic = (voice: Voice) => /^ar([-_]|$)/i.test(voice.language) && !isRemote(voice);

/** Looks the voice up once a launch: a stored id may be gone, and then nothing calls back. */
export function createVoiceFinder() {
  let search: Promise<string | undefined> | undefined;
  let patience: Promise<undefined>;
  return () => {
    if (!search) {
      search = getAvailableVoicesAsync().then(
        (voices) => voices.find(isLocalArabic)?.identifier,
        () => undefined,
      );
      patience = new Promise((resolve) => setTimeout(() => resolve(undefined), VOICE_LIST_MS));
    }
    // A list that comes late still serves the later phrases.
    return Promise.race([search, patience]);
  };
}

export const speechPerformer =
  (text: string, findVoice: () => Promise<string | undefined>): Performer =>
  (finish) => {
    let attempt: { deadline?: ReturnType<typeof setTimeout> } | undefined;

    async function say() {
      const mine: typeof attempt = (attempt = {});
      const whileCurrent = (outcome: Parameters<typeof finish>[0]) => () => {
        if (attempt === mine) finish(outcome);
      };
      try {
        const voice = await findVoice();
        if (!voice) return whileCurrent('failed')();
        await applyAudioMode(false);
        if (attempt !== mine) return;
        mine.deadline = setTimeout(whileCurrent('failed'), longestSpeechMs(text));
        speak(text, {
          voice,
          language: 'ar',
          onDone: whileCurrent('ended'),
          // Our own stop ends the attempt first, so here the system cut the phrase short.
          onStopped: whileCurrent('failed'),
          onError: whileCurrent('failed'),
        });
      } catch {
        whileCurrent('failed')();
      }
    }

    function hush() {
      const deadline = attempt?.deadline;
      attempt = undefined;
      if (deadline === undefined) return;
      clearTimeout(deadline);
      void stop();
    }

    void say();
    return {
      // Android cannot pause speech and the web loses its callbacks, so the phrase starts again.
      pause: hush,
      resume: () => void (attempt ?? say()),
      seek() {},
      release: hush,
    };
  };
