import type {ReactElement} from 'react';
import {Backdrop, KitProvider} from '@/components';

export function App(): ReactElement {
  return (
    <KitProvider>
      <Backdrop />
    </KitProvider>
  );
}
