import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { launch } from './src/launch';
import { openWorld } from './src/platform/world';

// Before React starts, so that the journal opens while the first screen is being set up.
const launched = launch(openWorld);

registerRootComponent(() => createElement(App, { launched }));
