import { useRef, useState } from 'react';
import { DEMO_LOGIN } from '../../sampleData/demoLogin.mjs';
import { PHONE_PATH } from '../paths.mjs';
import { SCREEN_SIZES } from '../screenSizes.mjs';
import { useDeviceState } from '../useDeviceState';
import { AlertsSection } from './AlertsSection';
import { CalendarSection } from './CalendarSection';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { OutboxSection } from './OutboxSection';
import { PermissionsSection } from './PermissionsSection';
import { StoreSection } from './StoreSection';
import { VoiceSection } from './VoiceSection';

function Sections({ adapters, ...deviceProps }) {
  const props = { adapters, state: useDeviceState(adapters) };
  return (
    <div className="sections">
      <div>
        <VoiceSection {...props} />
        <DeviceSection {...props} {...deviceProps} />
        <OutboxSection {...props} />
      </div>
      <div>
        <ClockSection {...props} />
        <CalendarSection {...props} />
      </div>
      <div>
        <AlertsSection {...props} />
        <PermissionsSection {...props} />
        <StoreSection {...props} />
      </div>
    </div>
  );
}

function Introduction() {
  return (
    <header>
      <p className="eyebrow">Browser preview</p>
      <h1>Voice Do Planner</h1>
      <p>
        The app, its server and its database are real. The phone is a stand-in, driven from here. So
        are transcription, research, mail, platform sign-in and the store, until <code>.env</code>{' '}
        names real services.
      </p>
      <p className="login">
        Demo login <code>{DEMO_LOGIN.email}</code> <code>{DEMO_LOGIN.password}</code>
      </p>
    </header>
  );
}

export function Preview() {
  const frame = useRef(null);
  const [adapters, setAdapters] = useState(null);
  const [isScreenSmall, setScreenSmall] = useState(false);
  const size = isScreenSmall ? SCREEN_SIZES.small : SCREEN_SIZES.regular;

  return (
    <main>
      <div className="bezel">
        <iframe
          ref={frame}
          title="Phone"
          src={PHONE_PATH}
          style={size}
          onLoad={() => setAdapters(frame.current.contentWindow.phone?.adapters)}
        />
      </div>
      <div className="panel">
        <Introduction />
        {adapters && (
          <Sections
            adapters={adapters}
            isScreenSmall={isScreenSmall}
            onScreenSmallChange={setScreenSmall}
            onRelaunch={() => frame.current.contentWindow.location.replace(PHONE_PATH)}
          />
        )}
      </div>
    </main>
  );
}
