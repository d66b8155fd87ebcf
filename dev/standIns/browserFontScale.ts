import { Dimensions } from 'react-native';

/**
 * Reports the root element's `data-font-scale` as the window's `fontScale` after each resize,
 * because react-native-web always reports 1. Call it before the first render adds its listeners.
 */
export function emulateFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
