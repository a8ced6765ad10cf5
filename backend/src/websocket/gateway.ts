import type { WebSocket } from 'ws';
import { z } from 'zod';
import {
  ApiError,
  invalidInput,
  profileRequired,
  rateLimited,
  signInRequired,
  toApiError,
} from '../errors';
import { accountDeleted, sessionEnded } from '../events/topics';
import type { Foundation } from '../services/foundation';
import type { People, Person } from '../services/accounts/people';
import type { Session, Sessions } from '../services/accounts/sessions';
import { createRateCounter } from '../services/rateCounter';
import type { OutgoingFrame } from '../services/sockets';
import { encodeFrame, openLink, type Link, type SocketLimits } from './link';

/** A signed-in device's socket. */
export interface Connection extends Link {
  session: Session;
  profileId: string;
}

type FrameHandler<Frame> = (frame: Frame, connection: Connection, person: Person) => unknown;
type ConnectionListener = (connection: Connection) => unknown;

const envelopeSchema = z.looseObject({ type: z.string().max(40) });
const authFrameSchema = z.object({ type: z.literal('auth'), token: z.string() });

const tooManyFrames = (waitMs: number) => rateLimited('Too many frames. Slow down', waitMs);

function readEnvelope(text: string) {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function createGateway(
  { bus, log }: Foundation,
  { sessions, people }: { sessions: Sessions; people: People },
  limits: SocketLimits
) {
  const handlers = new Map<string, FrameHandler<unknown>>();
  const listeners = { connect: [] as ConnectionListener[], close: [] as ConnectionListener[] };
  const byProfile = new Map<string, Set<Connection>>();
  const links = new Map<WebSocket, ReturnType<typeof openLink>>();
  const countFrameOf = createRateCounter(limits.windowMs);

  const connectionsOf = (profileId: string) => [...(byProfile.get(profileId) ?? [])];
  const allConnections = () => [...byProfile.keys()].flatMap(connectionsOf);

  async function tell(event: keyof typeof listeners, connection: Connection) {
    await Promise.all(
      listeners[event].map(async listener => {
        try {
          await listener(connection);
        } catch (err) {
          log.error({ err, event }, 'A socket listener failed');
          connection.close('unavailable');
        }
      })
    );
  }

  function refuse(link: Link, error: unknown, frame?: z.infer<typeof envelopeSchema>) {
    const refusal = toApiError(error);
    if (refusal !== error) {
      log.error({ err: error, frame: frame?.type }, 'A socket frame failed');
    }
    const clientId = typeof frame?.clientId === 'string' ? frame.clientId : undefined;
    link.send({ type: 'error', ...refusal.body, about: frame?.type, clientId });
    if (refusal.status === 401) {
      link.close('unauthorized');
    }
  }

  function revoke(connection: Connection) {
    refuse(connection, signInRequired());
  }

  function checkFrameRate(connection: Connection) {
    const { count, leftMs } = countFrameOf(connection.profileId);
    if (count > 2 * limits.framesPerPerson) {
      connection.close('flooding');
    }
    if (count > limits.framesPerPerson) {
      throw tooManyFrames(leftMs);
    }
  }

  function register(socket: WebSocket, connection: Connection) {
    const { profileId } = connection;
    const own = byProfile.get(profileId) ?? new Set();
    if (own.size >= limits.socketsPerPerson) {
      const message = `An account can have ${limits.socketsPerPerson} connections at once. Close the app somewhere else`;
      throw rateLimited(message, limits.pingMs);
    }
    byProfile.set(profileId, own.add(connection));
    socket.once('close', async () => {
      own.delete(connection);
      if (own.size === 0) {
        byProfile.delete(profileId);
      }
      // After its last frame, which might otherwise put it back in a feature's lists.
      await links.get(socket)?.drained();
      await tell('close', connection);
    });
  }

  async function authenticate(link: Link, frame: unknown): Promise<Connection | undefined> {
    const token = authFrameSchema.safeParse(frame).data?.token;
    const session = token === undefined ? undefined : await sessions.byToken(token);
    const person = session && (await people.find(session.accountId));
    // Asked again, as a sign-out during that wait would have found no connection to close.
    if (!session || !(await sessions.isOpen(session))) {
      throw signInRequired();
    }
    if (!person) {
      refuse(link, profileRequired(403));
      link.close('profileRequired');
      return undefined;
    }
    return { ...link, session, profileId: person.profile.id };
  }

  async function dispatch(connection: Connection, frame?: { type: string }) {
    const handler = frame && handlers.get(frame.type);
    if (!handler) {
      throw new ApiError(400, 'invalid_frame', 'A frame must be a JSON object of a known type');
    }
    const person = await people.find(connection.profileId);
    if (!person || !(await sessions.isOpen(connection.session))) {
      throw signInRequired();
    }
    await handler(frame, connection, person);
  }

  function accept(socket: WebSocket) {
    let connection: Connection | undefined;
    const link = openLink(socket, limits, async (text, overLimitMs) => {
      const frame = readEnvelope(text);
      try {
        if (connection) {
          checkFrameRate(connection);
        }
        if (overLimitMs > 0) {
          throw tooManyFrames(overLimitMs);
        }
        if (Buffer.byteLength(text) > limits.frameBytes) {
          const message = `A frame must be at most ${limits.frameBytes / 1024} KB`;
          throw new ApiError(413, 'too_large', message);
        }
        if (connection) {
          await dispatch(connection, frame);
          return;
        }
        const admitted = link.isOpen() ? await authenticate(link, frame) : undefined;
        if (admitted && link.isOpen()) {
          checkFrameRate(admitted);
          register(socket, admitted);
          connection = admitted;
          link.send({ type: 'ready' });
          await tell('connect', connection);
        }
      } catch (error) {
        refuse(link, error, frame);
        if (!connection) {
          link.close('unavailable');
        }
      }
    });
    links.set(socket, link);
    const deadline = setTimeout(() => {
      if (!connection) {
        link.close('authTimeout');
      }
    }, limits.authMs);
    socket.once('close', async () => {
      clearTimeout(deadline);
      await link.drained();
      links.delete(socket);
    });
  }

  async function revokeIfEnded(connection: Connection) {
    if (!(await sessions.isOpen(connection.session))) {
      revoke(connection);
    }
  }

  handlers.set('ping', (_frame, connection) => connection.send({ type: 'pong' }));
  bus.subscribe(accountDeleted, ({ profileId }) => connectionsOf(profileId).forEach(revoke));
  bus.subscribe(sessionEnded, ({ sessionId }) =>
    allConnections()
      .filter(connection => connection.session.id === sessionId)
      .forEach(revoke)
  );
  bus.onGap(() => Promise.all(allConnections().map(revokeIfEnded)));

  return {
    limits,
    accept,
    /** This backend's only. The bus reaches the others. */
    connectionsOf,

    /** A frame that fails its schema, or an `ApiError` from the handler, is answered with `error`. */
    onFrame<Frame>(type: string, schema: z.ZodType<Frame>, handler: FrameHandler<Frame>): void {
      handlers.set(type, (frame, connection, person) => {
        const parsed = schema.safeParse(frame);
        if (!parsed.success) {
          throw invalidInput(parsed.error.issues);
        }
        return handler(parsed.data, connection, person);
      });
    },
    /** Called just after `ready` is sent. The socket's next frame waits for it. */
    onConnect: (listener: ConnectionListener) => void listeners.connect.push(listener),
    onClose: (listener: ConnectionListener) => void listeners.close.push(listener),

    /** Gives the number of this backend's sockets that took the frame. */
    sendTo<Frame extends OutgoingFrame>(profileId: string, frame: Frame): number {
      const encoded = Buffer.isBuffer(frame) ? frame : encodeFrame(frame);
      return connectionsOf(profileId).filter(connection => connection.send(encoded)).length;
    },

    /** Answers the frames already received, then closes every socket. */
    async close(): Promise<void> {
      await Promise.all(
        [...links].map(async ([socket, link]) => {
          await link.drained();
          link.close('shutdown');
          // A phone that has lost its signal never answers the close.
          setTimeout(() => socket.terminate(), 1000).unref();
        })
      );
    },
  };
}

export type Gateway = ReturnType<typeof createGateway>;
