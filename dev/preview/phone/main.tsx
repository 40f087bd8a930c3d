import { autorun } from 'mobx';
import { createRoot } from 'react-dom/client';
import { Appearance } from 'react-native';
import { App } from '../../../src/App';
import { getConditions } from '../conditions';
import { loadFonts } from '../fonts';
import { previewControls } from './controls';
import { applyFontScale } from './fontScale';
import { previewServices } from './previewServices';
import { SystemBars } from './systemUi/SystemBars';

window.previewControls = previewControls;

autorun(() => {
  const { colorScheme } = getConditions();
  Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme);
});

const { fontScale } = getConditions();
if (fontScale !== 1) {
  applyFontScale(fontScale);
}

await loadFonts();

createRoot(document.getElementById('app')!).render(
  <>
    <App services={previewServices} />
    <SystemBars />
  </>,
);
