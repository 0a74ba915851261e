import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { loadCanvasKit } from './browser/loadCanvasKit';

// Each root imports modules that throw on the other platform, so only one of them is evaluated.
const DevRoot = lazy(() =>
  Platform.OS === 'web' ? loadCanvasKit().then(() => import('./browser/BrowserRoot')) : import('./PhoneRoot'),
);

function DevApp(): ReactElement {
  return createElement(Suspense, null, createElement(DevRoot));
}

registerRootComponent(DevApp);
