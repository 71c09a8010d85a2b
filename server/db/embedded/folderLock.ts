import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface FolderLock {
  /** Hands over each connection from another process, including those that are already waiting. */
  accept: (handler: (socket: Socket) => void) => void;
  release: () => Promise<void>;
}

/** A socket's path may have only about 100 bytes, so sockets are reached through a short link. */
async function throughShortPath<Result>(
  folder: string,
  work: (shortPath: string) => Promise<Result>,
): Promise<Result> {
  const holder = await mkdtemp(join(tmpdir(), 'vhs-'));
  try {
    await symlink(folder, join(holder, 'd'));
    return await work(join(holder, 'd'));
  } finally {
    await rm(holder, { recursive: true });
  }
}

async function connectToHolder(folder: string, ownName: string): Promise<Socket | null> {
  for (const name of await readdir(folder)) {
    if (!name.endsWith('.sock') || name === ownName) continue;
    const socket = connect(join(folder, name));
    try {
      await once(socket, 'connect');
      return socket;
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      if (code !== 'ECONNREFUSED' && code !== 'ENOENT') throw error;
      await rm(join(folder, name), { force: true });
    }
  }
  return null;
}

/**
 * Takes a lock that dies with the process, or connects to the process that has it. Each contender
 * listens before it looks for others, so two that start at once can never both win.
 */
export async function lockFolder(
  folder: string,
): Promise<{ lock: FolderLock } | { holder: Socket }> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await chmod(folder, 0o700);
  const name = `${randomBytes(4).toString('hex')}.sock`;
  const waiting: Socket[] = [];
  let handle = (socket: Socket): void => void waiting.push(socket);
  const server = createServer({ allowHalfOpen: true }, (socket) =>
    handle(socket.on('error', () => socket.destroy())),
  );

  const release = async (): Promise<void> => {
    server.close();
    waiting.forEach((socket) => socket.destroy());
    await rm(join(folder, name), { force: true });
  };

  const holder = await throughShortPath(folder, async (shortPath) => {
    await once(server.listen(join(shortPath, name)), 'listening');
    return connectToHolder(shortPath, name);
  });
  if (holder) {
    await release();
    return { holder };
  }
  const accept: FolderLock['accept'] = (handler) => {
    handle = handler;
    waiting.splice(0).forEach(handler);
  };
  return { lock: { accept, release } };
}
