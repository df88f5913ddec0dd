// A browser shrinks the page itself when its keyboard opens.
export { Fragment as AboveKeyboard, Fragment as KeyboardProvider } from 'react';
