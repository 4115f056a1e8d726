/** The server's log. It holds no address, code, token or note. */
import { pino, type DestinationStream, type Logger } from 'pino';

/** Leaves the message out: those of PostgreSQL and mail servers quote what was sent. */
function withoutMessage(error: unknown): object {
  const { name, code, responseCode, message = '', stack = '' } = Object(error);
  const frames = String(stack).replace(message, '').split('\n').slice(1);
  return { name, code, responseCode, frames: frames.map((frame) => frame.trim()) };
}

/** Log an error as `{ err }`, and always with a message, or pino takes the error's own. */
export const createLog = (level: 'info' | 'error', to?: DestinationStream): Logger =>
  pino({ level, serializers: { err: withoutMessage } }, to);
