import { useState } from 'react';
import { deviceControls, useDeviceState } from '../deviceState';
import { fetchServed } from '../standIns/servedDirectories';

async function readCurrentText(filePath: string): Promise<string> {
  const override = useDeviceState.getState().fileOverrides[filePath];
  if (override) {
    return override.text ?? '';
  }
  const [directoryName = '', ...segments] = filePath.split('/');
  return (await fetchServed('read', directoryName, segments.join('/'))).text();
}

export default function FileControls() {
  const [filePath, setFilePath] = useState(
    'tidepool-docs/guides/deploying.mdx',
  );
  const [text, setText] = useState('');
  const [message, setMessage] = useState('');
  const isCloudOnly = useDeviceState(state =>
    state.cloudOnlyPaths.includes(filePath),
  );

  function loadText() {
    readCurrentText(filePath).then(
      currentText => {
        setText(currentText);
        setMessage('');
      },
      () => setMessage('No such file. Saving creates it.'),
    );
  }

  function applyChange(change: () => void) {
    change();
    setMessage('Changed. Rescan in the app, from Folder options.');
  }

  return (
    <section>
      <h2>Files</h2>
      <p>Changes stay in this browser. Nothing is written to disk.</p>
      <label>
        Folder name and path
        <input
          value={filePath}
          onChange={event => setFilePath(event.target.value)}
        />
      </label>
      <div className="buttons">
        <button onClick={loadText}>Load text</button>
        <button
          onClick={() =>
            applyChange(() =>
              deviceControls.setCloudOnly(filePath, !isCloudOnly),
            )
          }
        >
          {isCloudOnly ? 'Mark downloaded' : 'Mark cloud-only'}
        </button>
        <button
          onClick={() => applyChange(() => deviceControls.deleteFile(filePath))}
        >
          Delete file
        </button>
      </div>
      <label>
        Text
        <textarea
          rows={14}
          value={text}
          onChange={event => setText(event.target.value)}
        />
      </label>
      <div className="buttons">
        <button
          onClick={() =>
            applyChange(() => deviceControls.writeFile(filePath, text))
          }
        >
          Save text
        </button>
        <button onClick={() => applyChange(deviceControls.restoreFiles)}>
          Restore all files
        </button>
      </div>
      <p role="status">{message}</p>
    </section>
  );
}
