import type { Session } from './accounts/sessions';

/** A frame as an object, or as JSON encoded beforehand when many sockets get the same one. */
export type OutgoingFrame = { type: string } | Buffer;

/** A signed-in device's socket. */
export interface DeviceSocket {
  session: Session;
  profileId: string;
  /** False if the socket is closed, or so far behind that it has now been dropped. */
  send<Frame extends OutgoingFrame>(frame: Frame): boolean;
}

/** What a service may do with this backend's sockets. The bus reaches the other backends. */
export interface Sockets {
  connectionsOf(profileId: string): DeviceSocket[];
  /** Gives the number of sockets that took the frame. */
  sendTo<Frame extends OutgoingFrame>(profileId: string, frame: Frame): number;
  /** Called just after `ready` is sent. The socket's next frame waits for it. */
  onConnect(listener: (socket: DeviceSocket) => unknown): void;
  onClose(listener: (socket: DeviceSocket) => unknown): void;
}
