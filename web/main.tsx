import './noEval';
import { createRoot } from 'react-dom/client';
import { AppOn } from '../App';
import { loadGroup } from '../src/components/navigation/groups/screenIn.web';
import { startStore } from '../src/state/start';
import { createStore } from '../src/state/store';
import { readToken } from '../src/utils/device/keychain';
import { handleDeviceError } from '../src/utils/failure';

const SETTLE_MS = 1500;

// Before any screen, so that the shelf is on its way while they load.
const store = createStore();
startStore(store);

function isShelfOnItsWay(): boolean {
  const { session, shelf } = store.getState();
  return !!session.current && !shelf.syncToken && !shelf.failure;
}

/** Fetches the rest of the app for use with no signal, once the shelf has had the link to itself. */
function keepOffline(): void {
  if (isShelfOnItsWay()) setTimeout(keepOffline, SETTLE_MS);
  else void navigator.serviceWorker?.register('/app/service-worker.js');
}

async function start(): Promise<void> {
  if (await readToken().catch(handleDeviceError)) await loadGroup('everyday');
  createRoot(document.getElementById('root') as HTMLElement).render(<AppOn store={store} />);
  await loadGroup('everyday');
  setTimeout(() => void loadGroup('rare'), SETTLE_MS / 5);
  setTimeout(keepOffline, SETTLE_MS);
}
void start();
