/* global caches, self, BUILD */
// Keeps one whole build, so that the app starts with no signal. The build fills in BUILD.
// A new build takes over once it is whole, and the next page that loads is its own.

self.addEventListener('install', (event) => {
  // A proxy's sign-in page must not be kept as the app.
  const requests = BUILD.files.map((file) => new Request(file, { redirect: 'error' }));
  const keeping = caches.open(BUILD.name).then((cache) => cache.addAll(requests));
  event.waitUntil(keeping.then(() => self.skipWaiting()));
});

// Open tabs still run the build before this one, and fetch its parts as they need them.
async function dropOldBuilds() {
  const others = (await caches.keys()).filter((name) => name !== BUILD.name);
  const pages = await Promise.all(others.map((cacheName) => caches.match('/app/', { cacheName })));
  const previous = others.findLast((_, at) => pages[at]);
  await Promise.all(others.map((name) => name === previous || caches.delete(name)));
}

self.addEventListener('activate', (event) => {
  event.waitUntil(dropOldBuilds().then(() => self.clients.claim()));
});

self.addEventListener('fetch', (event) => {
  const { mode, url } = event.request;
  const { pathname } = new URL(url);
  if (mode !== 'navigate' && !pathname.startsWith('/app/assets/')) return;
  const kept =
    mode === 'navigate'
      ? caches.match('/app/', { cacheName: BUILD.name, ignoreVary: true })
      : caches.match(pathname, { ignoreVary: true });
  event.respondWith(kept.then((response) => response ?? fetch(event.request)));
});
