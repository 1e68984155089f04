import { ApiError } from '../api-error';
import { type Caller } from '../auth/sessions';

export interface Position {
  /** The user's counter at the last change that the device has. */
  seq: number;
  /** The counter when the device started over. Its own later pushes are not sent back to it. */
  startedAt: number;
}

const CURSOR = /^([\w-]{8})\.([\w-]{8})\.(\d{1,15})\.(\d{1,15})$/;

const ownerMark = ({ userId }: Caller) => userId.slice(0, 8);

export function writeCursor(caller: Caller, { seq, startedAt }: Position): string {
  return [ownerMark(caller), caller.epoch, seq, startedAt].join('.');
}

export function readCursor(caller: Caller, cursor: unknown): Position {
  if (cursor === undefined || cursor === '') return { seq: 0, startedAt: caller.seq };
  const [, owner, epoch, seq, startedAt] =
    (typeof cursor === 'string' && CURSOR.exec(cursor)) || [];
  if (owner !== ownerMark(caller)) throw new ApiError('cursor_invalid');
  // A cursor ahead of the counter also shows a restore, by an operator who left the epoch alone.
  if (epoch !== caller.epoch || Number(seq) > caller.seq) throw new ApiError('epoch_changed');
  return { seq: Number(seq), startedAt: Number(startedAt) };
}
