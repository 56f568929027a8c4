import { useState } from 'react';
import { deviceControls, useDeviceState } from '../deviceState';
import FileControls from './FileControls';

const PHONE = { label: 'Phone, 390 × 844', width: 390, height: 844 };
const SCREENS = [
  PHONE,
  { label: 'Small phone, 320 × 640', width: 320, height: 640 },
  { label: 'Phone in landscape, 844 × 390', width: 844, height: 390 },
  { label: 'Tablet, 1180 × 820', width: 1180, height: 820 },
];

/** The app in a frame of a device's size, beside the controls of that device. */
export default function Preview() {
  const [screenIndex, setScreenIndex] = useState(0);
  const isOnline = useDeviceState(state => state.isOnline);
  const { width, height } = SCREENS[screenIndex] ?? PHONE;
  return (
    <main>
      <iframe
        title="Pilcrow"
        src="/app.html"
        allow="clipboard-write"
        width={width}
        height={height}
      />
      <aside aria-label="Preview controls">
        <h1>Preview controls</h1>
        <label>
          Screen
          <select
            value={screenIndex}
            onChange={event => setScreenIndex(Number(event.target.value))}
          >
            {SCREENS.map(({ label }, index) => (
              <option key={label} value={index}>
                {label}
              </option>
            ))}
          </select>
        </label>
        <div className="buttons">
          <button onClick={() => deviceControls.setOnline(!isOnline)}>
            {isOnline ? 'Go offline' : 'Go online'}
          </button>
          <button onClick={deviceControls.revokeAccess}>Revoke access</button>
        </div>
        <FileControls />
      </aside>
    </main>
  );
}
