/** In a browser the app talks to the server that served it. */
export const SERVER_URL = window.location.origin;
