import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Pressable, Text } from 'react-native';
import { toggleFavorite } from '@/stores/favoritesStore';
import { updateSettings } from '@/stores/settingsStore';
import { pressControl, type TestApp } from '../../support/app/testApp';
import { createTripTestApp, TRIP_URL } from '../../support/app/tripTestApp';
import { buildNotice, buildTrainPosition } from '../../support/builders';

const CONTROL_ROLE_PATTERN = /^(button|checkbox|link|radio|switch|tab)$/;
/** An icon is text too, but its glyph is neither a letter nor a digit. */
const NAME_PATTERN = /[\p{L}\d]/u;

/** `Pressable` gives its host view `onClick`; `Text` takes `onPress` itself. */
function listPressableElements() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && Boolean(props.onClick ?? props.onPress),
  ).filter((element) => !isHiddenFromAccessibility(element));
}

/** The nearest components around `element`, to locate it in a failure message. */
function formatComponentPath(element: typeof screen.root): string {
  const names: string[] = [];
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
    if (typeof ancestor.type === 'function') names.unshift(ancestor.type.name);
  }
  return names.slice(-8).join(' > ');
}

function listInaccessibleControls(): string[] {
  const accessibleControls = screen.queryAllByRole(CONTROL_ROLE_PATTERN, { name: NAME_PATTERN });
  return listPressableElements()
    .filter((element) => !accessibleControls.includes(element))
    .map(formatComponentPath);
}

describe('listInaccessibleControls', () => {
  it('reports a control with no role', () => {
    render(<Pressable aria-label="Close" onPress={jest.fn()} />);

    expect(listInaccessibleControls()).toHaveLength(1);
  });

  it('reports a control whose only text is an icon glyph', () => {
    render(
      <Pressable role="button" onPress={jest.fn()}>
        <Text>{'\uF24A'}</Text>
      </Pressable>,
    );

    expect(listInaccessibleControls()).toHaveLength(1);
  });
});

describe('every control has a role and an accessible name', () => {
  let app: TestApp;
  beforeEach(() => {
    app = createTripTestApp();
    app.relay.feed.positions = [buildTrainPosition()];
    app.relay.feed.lineStates = { D: 'disrupted' };
    app.relay.feed.notices = [buildNotice()];
    toggleFavorite('AM');
  });

  it.each<[screenName: string, url: string, buttonNames: (string | RegExp)[]]>([
    ['Stations', 'bora://', []],
    ['Station detail', 'bora://station/AM', []],
    ['the walk map', 'bora://station/AM', [/on foot/]],
    ['Alert setup', 'bora://station/AM', [/^Leave-now alert, 08:20/]],
    ['Map', 'bora://map', []],
    ['the train list', 'bora://trains', []],
    ['Trip', TRIP_URL, []],
    ['the trip search', TRIP_URL, [/^To,/]],
    ['Route detail', TRIP_URL, [/leaving at 08:04/]],
    ['Status', 'bora://lines', []],
    ['Settings', 'bora://settings', []],
    ['Walking pace', 'bora://settings', [/Walking pace/]],
    ['Data and licences', 'bora://settings', ['Data and licences']],
    ['Delete all', 'bora://settings', ['Delete all local data']],
  ])('on %s', async (_screenName, url, buttonNames) => {
    await app.launch(url);
    for (const buttonName of buttonNames) await pressControl(buttonName);

    expect(listInaccessibleControls()).toEqual([]);
  });

  it('on Onboarding', async () => {
    updateSettings({ isOnboarded: false });
    await app.launch();

    expect(listInaccessibleControls()).toEqual([]);
  });
});
