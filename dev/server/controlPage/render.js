const DELAY_SECONDS = 60;
const VISIBLE_TRAIN_COUNT = 4;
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

function createLineHeading(state, lineId, text) {
  const { colour } = state.lines.find((line) => line.id === lineId);
  return createElement('h3', { style: `border-color: ${colour}` }, text);
}

function createLineRow(state, line) {
  const buttons = Object.entries(LINE_STATE_LABELS).map(([lineState, label]) => {
    const command = { type: 'setLineState', lineId: line.id, state: lineState };
    return createCommandButton(label, command, lineState === line.state);
  });
  const heading = createLineHeading(state, line.id, line.name);
  return createElement('li', { className: 'row' }, heading, ...buttons);
}

function createTrainRow(state, { train, etaSeconds }) {
  const { trainId, nextStationId, isHeld } = train;
  return createRow(
    `${trainId} in ${Math.floor(etaSeconds / 60)} min ${etaSeconds % 60} s`,
    `Next stop: ${getStationName(state, nextStationId)}`,
    createCommandButton(`Delay ${DELAY_SECONDS} s`, {
      type: 'delayTrain',
      trainId,
      seconds: DELAY_SECONDS,
    }),
    createCommandButton('Hold', { type: 'setTrainHeld', trainId, isHeld: !isHeld }, isHeld),
    createCommandButton('Withdraw', { type: 'withdrawTrain', trainId }),
  );
}

function createDirectionList(state, direction, stationId) {
  const title = `To ${getStationName(state, direction.terminusStationId)}`;
  const rows = state.trains
    .flatMap((train) => train.upcomingStops.map((stop) => ({ ...stop, train })))
    .filter((stop) => stop.stationId === stationId && stop.directionId === direction.id)
    .sort((left, right) => left.etaSeconds - right.etaSeconds)
    .slice(0, VISIBLE_TRAIN_COUNT)
    .map((stop) => createTrainRow(state, stop));
  const heading = createLineHeading(state, direction.lineId, title);
  return createElement('div', {}, heading, createElement('ul', { ariaLabel: title }, ...rows));
}

function createPushRow(state, { payload, isRejected }) {
  const outcome = isRejected ? 'rejected' : 'delivered';
  return createRow(getStationName(state, payload.stationId), `${payload.kind} · ${outcome}`);
}

function renderStationOptions(stations) {
  const options = stations
    .toSorted((left, right) => left.name.localeCompare(right.name))
    .map((station) => new Option(station.name, station.id));
  getElement('station').append(...options);
}

function renderStation(state, stationId) {
  const isEmpty = state.emptyStationIds.includes(stationId);
  const command = { type: 'setStationEmpty', stationId, isEmpty: !isEmpty };
  const lists = state.directions
    .filter((direction) => direction.stationIds.slice(0, -1).includes(stationId))
    .map((direction) => createDirectionList(state, direction, stationId));
  getElement('station-controls').replaceChildren(
    createCommandButton('Empty station', command, isEmpty),
  );
  getElement('directions').replaceChildren(...lists);
}

export function renderState(state) {
  const latestPushes = state.pushes.slice(-VISIBLE_PUSH_COUNT).reverse();
  getElement('summary').textContent = state.isReplaying
    ? 'Replaying a recording'
    : `${state.trains.length} trains running`;
  getElement('night').checked = state.isNight;
  getElement('feed-down').checked = state.isFeedDown;
  getElement('push-rejection').checked = state.isPushRejected;
  getElement('recording').hidden = state.isReplaying;
  getElement('trains').hidden = state.isReplaying;
  getElement('stop-replay').hidden = !state.isReplaying;
  getElement('no-pushes').hidden = latestPushes.length > 0;
  getElement('pushes').replaceChildren(...latestPushes.map((push) => createPushRow(state, push)));
  getElement('lines').replaceChildren(...state.lines.map((line) => createLineRow(state, line)));
  if (getElement('station').length === 0) renderStationOptions(state.stations);
  renderStation(state, getElement('station').value);
}
