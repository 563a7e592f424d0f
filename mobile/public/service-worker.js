// Keeps a copy of the app's own files, so that the browser version opens with no network. It never touches the API.
// The build writes `offline-files.js`, and a change in that file makes the browser install this worker afresh.
self.importScripts('/offline-files.js');
const { version, paths } = self.offlineFiles;

async function dropOlderCopies() {
  const older = (await caches.keys()).filter((name) => name !== version);
  await Promise.all(older.map((name) => caches.delete(name)));
}

self.addEventListener('install', (event) => {
  self.skipWaiting();
  event.waitUntil(caches.open(version).then((cache) => cache.addAll(paths)));
});

self.addEventListener('activate', (event) => event.waitUntil(Promise.all([dropOlderCopies(), self.clients.claim()])));

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  const path = event.request.mode === 'navigate' && !pathname.startsWith('/api/') ? '/index.html' : pathname;
  if (origin !== self.location.origin || !paths.includes(path)) return;
  // The network comes first, so that an upgraded server is never hidden behind an old copy.
  event.respondWith(fetch(event.request).catch(() => caches.match(path)));
});
