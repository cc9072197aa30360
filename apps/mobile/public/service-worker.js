/* global RELEASE, importScripts */

// Keeps the web app's own files, so that it starts with no signal. API requests pass untouched.

// The server generates this script. Its content changes with each release, which updates the worker.
importScripts("release.js");

const CACHE_PREFIX = "roundbook-app-";
const CACHE_NAME = CACHE_PREFIX + RELEASE.version;
const SHELL_PATH = "/app/index.html";
const NAVIGATION_TIMEOUT_MS = 3000;
// A tab that still runs the previous release can go on loading that release's routes.
const RETAINED_RELEASE_COUNT = 2;

async function cacheRelease() {
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll(RELEASE.paths).catch(async (error) => {
    await caches.delete(CACHE_NAME);
    throw error;
  });
  await self.skipWaiting();
}

async function activateRelease() {
  const earlierNames = (await caches.keys()).filter(
    (name) => name.startsWith(CACHE_PREFIX) && name !== CACHE_NAME,
  );
  const expiredNames = earlierNames.reverse().slice(RETAINED_RELEASE_COUNT - 1);
  await Promise.all(expiredNames.map((name) => caches.delete(name)));
  await self.clients.claim();
}

/** Asks the server first, so that a new release starts at the next page load. */
async function loadShell(request) {
  const response = await Promise.race([
    fetch(request).catch(() => undefined),
    new Promise((resolve) => setTimeout(resolve, NAVIGATION_TIMEOUT_MS)),
  ]);
  if (response?.ok) return response;
  const shell = await caches.match(SHELL_PATH, { cacheName: CACHE_NAME, ignoreVary: true });
  return shell ?? fetch(request);
}

async function loadHashedFile(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener("install", (event) => event.waitUntil(cacheRelease()));
self.addEventListener("activate", (event) => event.waitUntil(activateRelease()));
self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  const isNavigation = request.mode === "navigate";
  if (/^\/app\/(_expo|assets)\//.test(pathname)) event.respondWith(loadHashedFile(request));
  else if (isNavigation && pathname === "/") event.respondWith(Response.redirect("/app"));
  else if (isNavigation && /^\/app(\/|$)/.test(pathname)) event.respondWith(loadShell(request));
});
