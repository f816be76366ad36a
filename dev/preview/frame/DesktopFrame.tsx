import './frame.css';

import { useState } from 'react';

import { Logo } from '../../../src/assets/Logo';
import { TestLogins } from './TestLogins';

export function DesktopFrame() {
  const [isLandscape, setIsLandscape] = useState(false);

  return (
    <main className="frame">
      <iframe
        title="Baari"
        src="/?frame=off"
        allow="clipboard-write"
        className={isLandscape ? 'landscape' : 'portrait'}
      />
      <section>
        <header>
          <Logo size={36} />
          <h1>Baari preview</h1>
          <button onClick={() => setIsLandscape(!isLandscape)}>Rotate</button>
        </header>
        <TestLogins />
      </section>
    </main>
  );
}
