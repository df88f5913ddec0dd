import { createStore } from '@journal/core/store.ts';
import { testCore } from '@journal/core/testing/test-core.ts';
import { render } from '@testing-library/react-native';
import { App } from '../App';

/** The whole app on a real core and real SQLite. Takes the same options as `testCore`. */
export async function renderApp(options?: Parameters<typeof testCore>[0]) {
  return showCore(await testCore(options));
}

/** For a core that a test has already prepared or relaunched. */
export async function showCore(core: Awaited<ReturnType<typeof testCore>>) {
  await render(<App launched={createStore({ kind: 'open', core, world: core.world })} />);
  return core;
}
