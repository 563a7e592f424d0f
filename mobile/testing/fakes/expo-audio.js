import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { File, Paths } from 'expo-file-system';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { nativeCalls, phonePart } from '../hardware';

const SOUND = readFileSync(path.join(__dirname, '../../../backend/testing/recordings/plain.m4a'));

// A test sets `answer` for the permission prompt, `recordedMs` to let a recording run on, and `isBusy` for a microphone
// that another app holds.
const audio = phonePart('audio', () => ({
  permission: 'undetermined',
  answer: 'granted',
  isBusy: false,
  recordedMs: 0,
  recorder: null,
  players: [],
  mode: {},
}));
const native = nativeCalls();

export const { RecordingPresets } = jest.requireActual('expo-audio/build/RecordingConstants');

const permission = () => ({ status: audio.permission, granted: audio.permission === 'granted' });

export const getRecordingPermissionsAsync = native(permission);

export const requestRecordingPermissionsAsync = native(async () => {
  audio.permission = await audio.answer;
  return permission();
});

// Each call replaces the whole mode.
export const setAudioModeAsync = native((mode) => {
  if (Platform.OS === 'ios' && mode.allowsRecording && !mode.playsInSilentMode)
    throw new Error('Impossible audio mode');
  audio.mode = mode;
});

class SharedObject {
  isReleased = false;

  release() {
    this.isReleased = true;
  }

  requireLive() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
  }
}

class Recorder extends SharedObject {
  state = 'idle';
  uri = '';

  constructor(options) {
    super();
    this.options = { ...options, ...options[Platform.OS] };
  }

  prepareToRecordAsync = native(() => {
    this.requireLive();
    if (Platform.OS === 'android' && this.state !== 'idle') throw new Error('AudioRecorder has already been prepared');
    // iOS keeps to one file unless it is given new options.
    if (Platform.OS === 'android' || !this.uri) {
      this.uri = new File(Paths.cache, `recording-${randomUUID()}${this.options.extension}`).uri;
    }
    this.state = 'prepared';
  });

  record() {
    this.requireLive();
    if (Platform.OS === 'ios' && !audio.mode.allowsRecording) throw new Error('Recording not allowed on iOS');
    if (this.state !== 'prepared') return;
    if (audio.isBusy) throw new Error('start failed');
    this.state = 'recording';
    Object.assign(audio, { recorder: this, recordedMs: 0 });
  }

  // A stopped recorder has forgotten its length.
  getStatus() {
    this.requireLive();
    const isRecording = this.state === 'recording';
    return { isRecording, durationMillis: isRecording ? audio.recordedMs : 0 };
  }

  stop = native(() => {
    if (this.state === 'recording') new File(this.uri).write(SOUND);
    this.state = 'idle';
  });
}

export function useAudioRecorder(options) {
  const [recorder] = useState(() => new Recorder(options));
  useEffect(() => () => recorder.release(), [recorder]);
  return recorder;
}

class Player extends SharedObject {
  listeners = new Set();
  isPlaying = false;

  get paused() {
    return !this.isPlaying;
  }

  addListener(event, listener) {
    if (event === 'playbackStatusUpdate') this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play() {
    this.requireLive();
    this.isPlaying = true;
  }

  pause() {
    this.requireLive();
    this.isPlaying = false;
  }

  remove() {
    this.requireLive();
  }

  /** For a test: what the native player would say. */
  report(status) {
    const usual = { currentTime: 0, playing: this.isPlaying, isBuffering: false, didJustFinish: false, error: null };
    this.listeners.forEach((listener) => listener({ ...usual, ...status }));
  }
}

export function createAudioPlayer(source) {
  const player = Object.assign(new Player(), { source });
  audio.players.push(player);
  return player;
}
