import { createRoot } from 'react-dom/client';
import { KithbookApp } from '../../src/KithbookApp';
import { createPreviewAdapters } from '../standIns/createPreviewAdapters';
import { createStandInState } from '../standIns/StandInState';
import { DevTools } from './DevTools';

async function startPreview() {
  const standIns = createStandInState();
  const adapters = await createPreviewAdapters(standIns);
  createRoot(document.getElementById('root')!).render(
    <KithbookApp adapters={adapters}>
      <DevTools standIns={standIns} />
    </KithbookApp>,
  );
}

startPreview();
