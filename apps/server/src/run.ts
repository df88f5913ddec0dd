import { ModelUnavailable } from './deepen/models/question-model.ts';
import { CannotStart, describeFailure } from './failure.ts';
import { reachOutside } from './outside.ts';
import { readSettings } from './settings/settings.ts';
import { startServer } from './start.ts';

// Node's own report would print the whole error, which may hold a reflection or a token.
process.on('uncaughtException', (error) => {
  const explained = error instanceof CannotStart || error instanceof ModelUnavailable;
  console.error(explained ? error.message : `The server stopped on an error (${describeFailure(error)}).`);
  process.exit(1);
});

const read = readSettings(process.env);
if ('problems' in read) throw new CannotStart(`Cannot start: ${read.problems.join(' ')}`);
const { settings } = read;

const server = await startServer(settings, await reachOutside(settings, console.log), console.log);

// A terminal and the parent process may each send a signal, so only the first counts.
let stopping: Promise<void> | undefined;
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => (stopping ??= server.stop().then(() => process.exit(0))));
}
const { appleSignIn, appStore, playStore } = settings;
const services = {
  'Sign in with Apple': appleSignIn,
  'App Store purchases': appStore,
  'Play purchases': playStore,
};
const off = Object.entries(services).flatMap(([name, setUp]) => (setUp ? [] : name));
if (off.length > 0 && !settings.tryOut) console.log(`Not set up, so switched off: ${off.join(', ')}.`);
console.log(`Guided Reflection Journal is at ${server.url}`);
