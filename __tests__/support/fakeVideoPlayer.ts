import { useMemo } from 'react';

/** The players that have been created for a source, oldest first. */
export const videoPlayers = [];

function createVideoPlayer(source) {
  const listeners = new Set();
  const player = {
    source,
    status: source ? 'loading' : 'idle',
    playing: false,
    muted: false,
    currentTime: 0,
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    async replaceAsync(newSource) {
      Object.assign(player, { source: newSource, playing: false, currentTime: 0 });
      player.emit('timeUpdate', { currentTime: 0 });
    },
    addListener(eventName, listener) {
      const entry = { eventName, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit(eventName, payload) {
      if (eventName === 'statusChange') player.status = payload.status;
      for (const entry of listeners) if (entry.eventName === eventName) entry.listener(payload);
    },
  };
  if (source) videoPlayers.push(player);
  return player;
}

/** Stands in for expo-video, whose native module Jest lacks. */
export const expoVideoMock = {
  VideoView: 'VideoView',
  useVideoPlayer: function useVideoPlayer(source) {
    return useMemo(() => createVideoPlayer(source), [source]);
  },
};
