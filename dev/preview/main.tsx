import { createRoot } from 'react-dom/client';
import { createPreviewAdapters } from '../standIns/createPreviewAdapters';
import { createStandInState } from '../standIns/StandInState';

async function startPreview() {
  const state = createStandInState();
  const adapters = await createPreviewAdapters(state);
  const connection = await adapters.sql.open();
  createRoot(document.getElementById('root')!).render(
    <main>{JSON.stringify(await connection.execute('SELECT 1', []))}</main>,
  );
  window.kithbookDev = state;
}

startPreview();
