import { getElement, renderState } from './render.js';

const REFRESH_INTERVAL_MS = 1000;
const COMMAND_TYPE_BY_CHECKBOX_ID = {
  night: 'setNight',
  'feed-down': 'setFeedDown',
  'push-rejection': 'setPushRejection',
};

async function refreshState() {
  // Rendering replaces the buttons, which would drop a click in progress or the keyboard focus.
  if (document.querySelector('button[value]:is(:active, :focus-visible)')) return;
  try {
    const response = await fetch('/control');
    renderState(await response.json());
  } catch {
    getElement('summary').textContent = 'Not connected. Is npm run dev still running?';
  }
}

async function sendCommand(command) {
  const response = await fetch('/control', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(command),
  });
  const body = await response.json();
  if (!response.ok) throw new Error(body.message);
  getElement('error').textContent = '';
  renderState(body);
}

window.addEventListener('unhandledrejection', ({ reason }) => {
  getElement('error').textContent = reason.message;
});

document.addEventListener('click', async ({ target }) => {
  if (target.matches('button[value]')) await sendCommand(JSON.parse(target.value));
});

for (const [id, type] of Object.entries(COMMAND_TYPE_BY_CHECKBOX_ID)) {
  getElement(id).addEventListener('change', ({ target }) =>
    sendCommand({ type, isEnabled: target.checked }),
  );
}

getElement('reset').addEventListener('click', () => sendCommand({ type: 'reset' }));
getElement('stop-replay').addEventListener('click', () => sendCommand({ type: 'stopReplay' }));
getElement('station').addEventListener('change', refreshState);

getElement('recording').addEventListener('change', async ({ target }) => {
  const json = await target.files[0].text();
  target.value = '';
  await sendCommand({ type: 'startReplay', recording: JSON.parse(json) });
});

setInterval(refreshState, REFRESH_INTERVAL_MS);
await refreshState();
