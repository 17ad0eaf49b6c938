import { useState, useSyncExternalStore } from 'react';

/** Every player that was created, oldest first. */
export const audioPlayers = [];

class FakeAudioPlayer {
  source = null;
  status = { playing: false, currentTime: 0, duration: 0, didJustFinish: false, error: null };
  listeners = new Set();

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  updateStatus(changes) {
    this.status = { ...this.status, ...changes };
    this.listeners.forEach((listener) => listener(this.status));
  }

  replace(source) {
    this.source = source;
    this.updateStatus({ playing: false, currentTime: 0, didJustFinish: false, error: null });
  }

  play() {
    this.updateStatus({ playing: true });
  }

  pause() {
    this.updateStatus({ playing: false });
  }

  async seekTo(currentTime) {
    this.updateStatus({ currentTime });
  }
}

export async function setAudioModeAsync() {}

export function useAudioPlayer() {
  const [player] = useState(() => {
    audioPlayers.push(new FakeAudioPlayer());
    return audioPlayers.at(-1);
  });
  return player;
}

export function useAudioPlayerStatus(player) {
  return useSyncExternalStore(
    (listener) => player.addListener('playbackStatusUpdate', listener).remove,
    () => player.status,
  );
}
