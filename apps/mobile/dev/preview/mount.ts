import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

export function mount(content: ReactNode): void {
  createRoot(document.getElementById('root') as HTMLElement).render(content);
}
