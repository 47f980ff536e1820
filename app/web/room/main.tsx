import '@/themes/tailwind.css';
import '../page.css';
import {createRoot} from 'react-dom/client';
import {KitProvider} from '@/components/kit';
import {Call} from './Call';
import {CallPage} from './CallPage';

const root = document.getElementById('root');
if (!root) throw new Error('index.html has no #root element');

// A phone's browser may reuse this tab for the next visit's link.
addEventListener('hashchange', () => location.reload());

const call = new Call(location.hash.slice(1));
call.join();

createRoot(root).render(
  <KitProvider>
    <CallPage call={call} />
  </KitProvider>,
);
