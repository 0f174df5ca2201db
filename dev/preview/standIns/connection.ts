// A computer without a network calls itself offline, yet it has just loaded this page from where the API runs.
if (!navigator.onLine) Object.defineProperty(navigator, 'onLine', { value: true });
