import * as z from 'zod';
import { me } from '../../utils/contract/api/account';
import { type Copy, copy } from '../../utils/contract/api/copy';
import { type Want, want } from '../../utils/contract/api/want';
import { eraseFiles } from '../../utils/device/files';
import { readToken, writeToken } from '../../utils/device/keychain';
import { readStored, storage } from '../../utils/device/storage';
import { handleDeviceError } from '../../utils/failure';
import { keysOf } from '../../utils/shelf/copyKeys';
import { rememberAccount, restored } from '../account/session';
import { recent, viewed } from '../catalog/recent';
import { ownProfile, ownProfileSeen } from '../profile/ownProfile';
import { recentScans, scansReplaced } from '../scan/recentScans';
import { preferred, savedPreferences } from '../shelf/preferences';
import { shelfLoaded } from '../shelf/slice';
import type { AppStore, RootState } from '../store';
import { wantsLoaded } from '../wants/slice';
import { ListCache } from './listCache';
import { SerialQueue } from './serialQueue';

const DEVICE_KEY = 'device';
const device = z.object({ server: z.string(), user: me.nullable() });

/** The number goes up when older data can no longer be read. Other versions are then wiped. */
const prefixFor = (userId: string): string => `account/1/${userId}/`;

async function wipeAllBut(userId: string | undefined): Promise<void> {
  const isKept = (key: string): boolean =>
    key === DEVICE_KEY || (userId !== undefined && key.startsWith(prefixFor(userId)));
  await storage.removeMany((await storage.getAllKeys()).filter((key) => !isKept(key)));
  await eraseFiles().catch(handleDeviceError);
}

interface Caches {
  shelf: ListCache<Copy>;
  wants: ListCache<Want>;
}

const cachesUnder = (prefix: string): Caches => ({
  shelf: new ListCache(prefix, copy, keysOf),
  wants: new ListCache(`${prefix}wants/`, want),
});

/** Keeps the device's storage in step with the store. Only what is named here is ever written. */
export class Persistence {
  private readonly writes = new SerialQueue();
  private caches: Caches | null = null;
  private saved: RootState;

  constructor(private readonly store: AppStore) {
    this.saved = store.getState();
  }

  /** Restores the session at once, and then the shelf, which can take a while. */
  async restore(): Promise<void> {
    const { dispatch } = this.store;
    const [stored, token] = await Promise.all([
      readStored(DEVICE_KEY, device),
      readToken().catch(handleDeviceError),
    ]);
    // A keychain outlives an uninstall, so a token counts only with its user and server.
    const current = token && stored?.user ? { token, user: stored.user } : null;
    const prefix = current && prefixFor(current.user.id);
    if (prefix) {
      const [chosen, opened, own, scans] = await Promise.all([
        readStored(`${prefix}preferences`, savedPreferences),
        readStored(`${prefix}recent`, recent),
        readStored(`${prefix}ownProfile`, ownProfile),
        readStored(`${prefix}recentScans`, recentScans),
      ]);
      dispatch(preferred(chosen ?? {}));
      dispatch(viewed(opened ?? {}));
      dispatch(ownProfileSeen(own ?? {}));
      dispatch(scansReplaced(scans ?? []));
      this.caches = cachesUnder(prefix);
    }
    dispatch(restored({ server: stored?.server ?? this.store.getState().session.server, current }));
    this.saved = this.store.getState();
    this.writes.add(() => wipeAllBut(current?.user.id)).catch(handleDeviceError);

    const isSameAccount = rememberAccount(this.store);
    const [shelf, wants] = await Promise.all([
      this.caches?.shelf.load((copies) => {
        if (isSameAccount()) dispatch(shelfLoaded({ copies, syncToken: null }));
      }),
      this.caches?.wants.load(),
    ]);
    if (!isSameAccount()) return;
    if (wants) dispatch(wantsLoaded(wants));
    const { items: copies = [], syncToken = null, isOutdated } = shelf ?? {};
    dispatch(shelfLoaded({ copies, syncToken, isOutdated }));
  }

  /** Writes what changed since the last time. A failure leaves it to be written the next time. */
  save(): Promise<void> {
    return this.writes.addUnlessWaiting(async () => {
      const state = this.store.getState();
      if (!state.session.restored) return;
      await this.saveSession(state);
      await this.saveAccount(state);
      this.saved = state;
    });
  }

  private async saveSession({ session: { current, server } }: RootState): Promise<void> {
    const before = this.saved.session;
    if (current?.token !== before.current?.token) await writeToken(current?.token ?? null);
    if (current?.user.id !== before.current?.user.id) {
      this.caches = current && cachesUnder(prefixFor(current.user.id));
      await wipeAllBut(undefined);
    }
    if (current?.user !== before.current?.user || server !== before.server) {
      await storage.setItem(DEVICE_KEY, JSON.stringify({ server, user: current?.user ?? null }));
    }
  }

  private async saveAccount(state: RootState): Promise<void> {
    const user = state.session.current?.user;
    if (!user) return;
    // An ended session erased the storage, though not the store.
    const saved = this.saved.session.current ? this.saved : undefined;
    for (const name of ['preferences', 'recent', 'ownProfile', 'recentScans'] as const) {
      if (state[name] === saved?.[name]) continue;
      await storage.setItem(prefixFor(user.id) + name, JSON.stringify(state[name]));
    }
    const { copies, syncToken, isOutdated } = state.shelf;
    if (syncToken && state.shelf !== saved?.shelf)
      await this.caches?.shelf.save({ items: copies, syncToken, isOutdated });
    if (state.wants.syncToken && state.wants !== saved?.wants)
      await this.caches?.wants.save(state.wants);
  }
}
