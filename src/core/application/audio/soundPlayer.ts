/** A bundled file's asset id, or the address of a downloaded or streamed one. */
export type SoundSource = number | { uri: string };

export type PlaybackOutcome = 'ended' | 'stopped' | 'failed';

export interface Playback {
  /** Settles once and never rejects. */
  done: Promise<PlaybackOutcome>;
  pause(): void;
  resume(): void;
  seek(seconds: number): void;
  stop(): void;
}

export interface PlayOptions {
  fromSeconds?: number;
  /** Called several times a second while the sound advances. */
  onProgress?(seconds: number): void;
  /** Called when the system pauses or resumes the sound: a call, the lock screen's buttons. */
  onInterruption?(paused: boolean): void;
  /** Keeps playing with the screen locked, which shows these details. */
  lockScreen?: { title: string; artist: string };
}

/** Plays one sound at a time, app-wide: a new sound or spoken phrase stops the last. */
export interface SoundPlayer {
  play(source: SoundSource, options?: PlayOptions): Playback;
}

/** Speaks a phrase that has no recording. Never give it Quran. */
export interface ArabicVoice {
  /** Ends as 'failed' when the device has no Arabic voice of its own. */
  speak(text: string): Playback;
}

export interface AudioServices {
  sounds: SoundPlayer;
  arabicVoice: ArabicVoice;
  /** A bundled recording ('ruku', 'adhan', '112:1', 'beep'), if this build has it. */
  clip(key: string): SoundSource | undefined;
}
