/** The browser's entry point: the app on stand-ins, inside a phone frame on a wide window. */
import { AppRegistry } from 'react-native';

import { name } from '../app.json';
import { App } from '../src/App';
import { registerFonts } from './preview/fonts';
import { createBrowserDevice } from './standIns';

const rootTag = document.getElementById('root') as HTMLElement;

registerFonts();

// The frame holds this same page at a phone's width, where it takes the other branch.
if (matchMedia('(min-width: 1000px) and (not (pointer: coarse))').matches) {
  void import('./preview/Workbench').then(({ showWorkbench }) => showWorkbench(rootTag));
} else {
  AppRegistry.registerComponent(name, () => App);
  AppRegistry.runApplication(name, {
    rootTag,
    initialProps: { device: createBrowserDevice() },
  });
}
