import './noEval';
import { createRoot } from 'react-dom/client';
import { App } from '../App';

createRoot(document.getElementById('root') as HTMLElement).render(<App />);

// Later, so that fetching the rest of the app does not slow the first screen.
setTimeout(() => void navigator.serviceWorker?.register('/app/service-worker.js'), 1500);
