/* global window */

// Asks what a booking link leads to while the app's own scripts are still on
// their way. The bundle would merge this with them, so it stands apart.
{
  const code = /^\/app\/b\/(\w+)$/.exec(window.location.pathname)?.[1];
  if (code) {
    window.earlyLink = fetch(`/booking-links/${code}`)
      .then(reply => (reply.ok ? reply.json() : undefined))
      .catch(() => undefined);
  }
}
