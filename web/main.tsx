import { createRoot } from 'react-dom/client';
import { AppOn } from '../App';
import { loadGroup } from '../src/components/navigation/groups/screenIn.web';
import { startStore } from '../src/state/start';
import { createStore } from '../src/state/store';
import {
  keepBuild,
  keepStorage,
  signInPage,
  watchForNewBuild,
} from '../src/utils/device/browser.web';
import { readToken } from '../src/utils/device/keychain';
import { handleDeviceError } from '../src/utils/failure';
import { fitVisibleArea } from './fitVisibleArea';
import './noEval';

const SETTLE_MS = 1500;

// Before any screen, so that the shelf is on its way while they load.
const store = createStore();
startStore(store);
watchForNewBuild();
if (visualViewport) fitVisibleArea(visualViewport);

// Some browsers ask their user, so this waits until there is something to keep.
const stopWaiting = store.subscribe(() => {
  if (!store.getState().shelf.syncToken) return;
  stopWaiting();
  keepStorage();
});

// The worker answers a reload itself. Somebody who reloads to get past a proxy's sign-in page is sent on to it.
const stopChecking = store.subscribe(() => {
  const { failure } = store.getState().shelf;
  const [arrival] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  // Only the first answer counts, since a form may be open later.
  if (!failure && store.getState().session.serverLevel === null) return;
  stopChecking();
  if (failure && 'isGated' in failure && arrival?.type === 'reload') location.assign(signInPage());
});

function isShelfOnItsWay(): boolean {
  const { session, shelf } = store.getState();
  return !!session.current && !shelf.syncToken && !shelf.failure;
}

/** Fetches the rest of the app for use with no signal, once the shelf has had the link to itself. */
function keepOffline(): void {
  if (isShelfOnItsWay()) setTimeout(keepOffline, SETTLE_MS);
  else keepBuild().catch(handleDeviceError);
}

async function start(): Promise<void> {
  if (await readToken().catch(handleDeviceError)) await loadGroup('everyday');
  createRoot(document.getElementById('root') as HTMLElement).render(<AppOn store={store} />);
  await loadGroup('everyday');
  setTimeout(() => void loadGroup('rare'), SETTLE_MS / 5);
  setTimeout(keepOffline, SETTLE_MS);
}
void start();
