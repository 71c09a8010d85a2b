/* global caches, self, BUILD */
// Keeps one whole build, so that the app starts with no signal. The build fills in BUILD.
// A new build takes over when the last tab of the old one closes, so the two never mix.

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(BUILD.name).then((cache) => cache.addAll(BUILD.files)));
});

self.addEventListener('activate', (event) => {
  const dropOld = (names) =>
    names.filter((name) => name !== BUILD.name).map((name) => caches.delete(name));
  event.waitUntil(
    caches.keys().then((names) => Promise.all([...dropOld(names), self.clients.claim()])),
  );
});

self.addEventListener('fetch', (event) => {
  const { mode, url } = event.request;
  const path = mode === 'navigate' ? '/app/' : new URL(url).pathname;
  if (!BUILD.files.includes(path)) return;
  const kept = caches.match(path, { cacheName: BUILD.name, ignoreVary: true });
  event.respondWith(kept.then((response) => response ?? fetch(event.request)));
});
