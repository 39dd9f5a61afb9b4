const DELAY_SECONDS = 60;
const VISIBLE_PUSH_COUNT = 3;
const LINE_STATE_LABELS = { normal: 'Normal', disrupted: 'Disrupted', closed: 'Closed' };

export const getElement = (id) => document.getElementById(id);

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** main.js sends the command in a clicked button's `value`. */
function createCommandButton(label, command, isPressed) {
  return createElement('button', { value: JSON.stringify(command), ariaPressed: isPressed }, label);
}

function createRow(title, detail, ...buttons) {
  const text = createElement('div', {}, title, createElement('small', {}, detail));
  return createElement('li', { className: 'row' }, text, ...buttons);
}

function getStationName(state, stationId) {
  return state.stations.find((station) => station.id === stationId).name;
}

function createTrainRow(state, { trainId, destinationId, nextStationId, delaySeconds, isHeld }) {
  const delayText = delaySeconds > 0 ? ` · delayed for ${delaySeconds} s more` : '';
  return createRow(
    `${trainId} to ${getStationName(state, destinationId)}`,
    `Next: ${getStationName(state, nextStationId)}${delayText}`,
    createCommandButton(`Delay ${DELAY_SECONDS} s`, {
      type: 'delayTrain',
      trainId,
      seconds: DELAY_SECONDS,
    }),
    createCommandButton('Hold', { type: 'setTrainHeld', trainId, isHeld: !isHeld }, isHeld),
    createCommandButton('Withdraw', { type: 'withdrawTrain', trainId }),
  );
}

function createLineSection(state, line) {
  const heading = createElement('h2', { style: `border-color: ${line.colour}` }, line.name);
  const stateButtons = Object.entries(LINE_STATE_LABELS).map(([lineState, label]) => {
    const command = { type: 'setLineState', lineId: line.id, state: lineState };
    return createCommandButton(label, command, lineState === line.state);
  });
  const trains = state.isReplaying ? [] : state.trains.filter((train) => train.lineId === line.id);
  return createElement(
    'section',
    { ariaLabel: line.name },
    createElement('header', {}, heading, ...stateButtons),
    createElement('ul', {}, ...trains.map((train) => createTrainRow(state, train))),
  );
}

function createEmptyStationRow(state, stationId) {
  const command = { type: 'setStationEmpty', stationId, isEmpty: false };
  return createRow(getStationName(state, stationId), '', createCommandButton('Restore', command));
}

function createPushRow(state, { payload, isRejected }) {
  const outcome = isRejected ? 'rejected' : 'delivered';
  return createRow(getStationName(state, payload.stationId), `${payload.kind} · ${outcome}`);
}

function renderStationOptions(stations) {
  const options = stations
    .toSorted((left, right) => left.name.localeCompare(right.name))
    .map((station) => new Option(station.name, station.id));
  getElement('station').append(new Option('Choose a station', ''), ...options);
}

export function renderState(state) {
  const renderList = (id, items, createItem) =>
    getElement(id).replaceChildren(...items.map((item) => createItem(state, item)));

  getElement('summary').textContent = state.isReplaying
    ? 'Replaying a recording'
    : `${state.trains.length} trains running`;
  getElement('night').checked = state.isNight;
  getElement('feed-down').checked = state.isFeedDown;
  getElement('push-rejection').checked = state.isPushRejected;
  getElement('recording').hidden = state.isReplaying;
  getElement('stop-replay').hidden = !state.isReplaying;
  getElement('no-pushes').hidden = state.pushes.length > 0;
  if (getElement('station').length === 0) renderStationOptions(state.stations);
  renderList('empty-stations', state.emptyStationIds, createEmptyStationRow);
  renderList('pushes', state.pushes.slice(-VISIBLE_PUSH_COUNT).reverse(), createPushRow);
  renderList('lines', state.lines, createLineSection);
}
