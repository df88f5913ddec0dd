/** Fixed when the app is built. app.config.ts refuses a release whose address is missing or not HTTPS. */
export const SERVER_URL: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/$/, '');
