// Browsers offer service workers only over HTTPS and on localhost.
navigator.serviceWorker
  ?.register('/service-worker.js')
  .catch((error) => console.warn('The app will not open without a network:', error));
