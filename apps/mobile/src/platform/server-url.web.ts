/** The server that serves the page also answers its requests. */
export const SERVER_URL: string = window.location.origin;
