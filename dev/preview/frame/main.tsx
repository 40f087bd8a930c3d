import { createRoot } from 'react-dom/client';
import { device } from '../deviceClient';
import { loadFonts } from '../fonts';
import { FramePage } from './FramePage';

await loadFonts();

createRoot(document.getElementById('frame')!).render(
  <FramePage chromiumError={await device.getChromiumError()} />,
);
