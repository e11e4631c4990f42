import { createRoot } from 'react-dom/client';
import App from '../App';
import { createPreviewDevice } from './device/createPreviewDevice';
import { loadFonts } from './loadFonts';
import { PhoneFrame } from './PhoneFrame';

const DEFAULT_API_URL = 'http://localhost:8000';
const MAX_PHONE_WIDTH = 500;

async function renderPreview(): Promise<void> {
  await loadFonts();
  const apiUrl = new URLSearchParams(window.location.search).get('apiUrl') ?? DEFAULT_API_URL;
  const isDesktop = window.innerWidth > MAX_PHONE_WIDTH;
  createRoot(document.getElementById('root')!).render(
    isDesktop ? <PhoneFrame /> : <App device={createPreviewDevice()} apiUrl={apiUrl} />,
  );
}

void renderPreview();
