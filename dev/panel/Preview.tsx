import { type ReactElement, useRef, useState } from 'react';

import type { SimulatedPhone } from '../browser/simulatedPhone';
import { Choice } from './Choice';
import { ConditionSections } from './ConditionSections';
import { DriveSection } from './DriveSection';
import { OutputSection } from './OutputSection';
import './preview.css';
import { SignInSection } from './SignInSection';

/** Each host name is a separate origin, so each phone has its own storage and session. */
const PHONE_HOSTNAMES = ['localhost', 'phone2.localhost', 'phone3.localhost'];

function getAppUrl(): string {
  const url = new URL(window.location.href);
  url.searchParams.set('panel', 'off');
  return url.href;
}

function getPhoneUrl(hostname: string): string {
  const url = new URL(window.location.href);
  url.hostname = hostname;
  return url.href;
}

type PreviewProps = { apiUrl: string };

/** The app runs in a frame, so its window size and modals are those of a phone. */
export function Preview({ apiUrl }: PreviewProps): ReactElement {
  const [phone, setPhone] = useState<SimulatedPhone>();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [size, setSize] = useState('phone');
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <div className="preview">
      <div className={`device ${size}`}>
        <iframe
          ref={frameRef}
          title="Stagewatch"
          src={getAppUrl()}
          onLoad={({ currentTarget }) => setPhone(currentTarget.contentWindow?.simulatedPhone)}
        />
      </div>
      <button
        className="toggle"
        aria-expanded={isPanelOpen}
        onClick={() => setIsPanelOpen(!isPanelOpen)}
      >
        Dev
      </button>
      <aside>
        <header>
          <h1>Stagewatch preview</h1>
          <nav>
            {PHONE_HOSTNAMES.map((hostname, index) => (
              <a
                key={hostname}
                href={getPhoneUrl(hostname)}
                target={hostname === window.location.hostname ? '_self' : hostname}
                aria-current={hostname === window.location.hostname}
              >
                Phone {index + 1}
              </a>
            ))}
          </nav>
          <p>Each phone has its own sign-in. Try CC on one and HQ on another.</p>
        </header>
        <SignInSection
          apiUrl={apiUrl}
          onSignIn={() => frameRef.current?.contentWindow?.location.reload()}
        />
        {phone && (
          <>
            <DriveSection phone={phone} />
            <ConditionSections phone={phone} />
            <OutputSection phone={phone} />
          </>
        )}
        <Choice
          label="Size"
          options={[
            ['phone', 'Phone'],
            ['small', 'Small'],
            ['tablet', 'Tablet'],
          ]}
          value={size}
          onChange={setSize}
        />
      </aside>
    </div>
  );
}
