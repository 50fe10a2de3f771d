import {createPortal} from 'react-dom';
import {createRoot} from 'react-dom/client';
import {App} from '@/app/App';
import {SimulatorPanel} from './panel/SimulatorPanel';
import {createBrowserServices} from './services/createBrowserServices';
import {simulatorStore} from './simulator/simulatorStore';
import {storeTestSession} from './simulator/testSession';

async function renderPreview(): Promise<void> {
  const services = await createBrowserServices();

  // End-to-end tests control the simulator through this property, and skip the sign-in screen with ?role=.
  Object.assign(window, {simulatorStore});
  const url = new URL(location.href);
  const role = url.searchParams.get('role');
  if (role) {
    await storeTestSession(services, role);
    url.searchParams.delete('role');
    history.replaceState(null, '', url);
  }

  // index.html hosts this page in an iframe, so that the app's window has the size of a phone.
  const panelElement = window.parent.document.getElementById('panel');
  createRoot(document.getElementById('app') as HTMLElement).render(
    <>
      <App services={services} />
      {panelElement && createPortal(<SimulatorPanel services={services} />, panelElement)}
    </>,
  );
  window.addEventListener('pagehide', () => panelElement?.replaceChildren());
}

void renderPreview();
