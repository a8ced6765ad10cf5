import { ROOM_IDS, type RoomId } from '@stargazing/core/chat';
import { dropReadMark, useOutbox } from '@store/outbox';
import { api } from '../http';
import { socket } from '../socket';

const INTERVAL_MS = 1000;
const RETRY_MS = 15_000;

async function saveMark(roomId: RoomId): Promise<void> {
  const position = useOutbox.getState().readMarks[roomId];
  if (position) {
    await api.put(`/rooms/${roomId}/read`, { position });
    dropReadMark(roomId, position);
  }
}

/** Sends the outbox's read marks, at most once a second, until the returned function is called. */
export function startSavingReadMarks(): () => void {
  let state: 'idle' | 'saving' | 'resting' | 'stopped' = 'idle';
  let timer: ReturnType<typeof setTimeout> | undefined;

  function rest(ms: number) {
    if (state === 'saving') {
      state = 'resting';
      timer = setTimeout(endRest, ms);
    }
  }

  function save() {
    if (state === 'idle' && Object.keys(useOutbox.getState().readMarks).length > 0) {
      state = 'saving';
      Promise.all(ROOM_IDS.map(saveMark)).then(
        () => rest(INTERVAL_MS),
        () => rest(RETRY_MS)
      );
    }
  }

  function endRest() {
    if (state === 'resting') {
      clearTimeout(timer);
      state = 'idle';
    }
    save();
  }

  const stops = [useOutbox.subscribe(save), socket.onReady(endRest)];
  return () => {
    state = 'stopped';
    clearTimeout(timer);
    stops.forEach(stop => stop());
  };
}
