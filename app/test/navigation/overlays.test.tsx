import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform, ScrollView, Text } from 'react-native';
import { useScrollToError } from '../../src/state/formErrors';
import { showToast } from '../../src/state/overlays';
import { Button } from '../../src/ui/Button';
import { LoadBoundary } from '../../src/ui/feedback/LoadBoundary';
import { SwitchRow } from '../../src/ui/fields/SwitchRow';
import { TextField } from '../../src/ui/fields/TextField';
import { OverlayHost } from '../../src/ui/overlays/OverlayHost';
import { Sheet } from '../../src/ui/overlays/Sheet';
import { PaletteContext } from '../../src/ui/theme';
import { device } from '../support/fakeNotifications';
import { pressBack } from '../support/pressBack';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { createAccount, createSharedBooking } from '../support/serverData';

// The real `TextInput`, because its commands to the native field are under test.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
const { Commands: textInputCommands } = jest.requireActual(
  Platform.select({
    ios: 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent',
    android: 'react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent',
  }),
);
const { Commands: switchCommands } = jest.requireActual(
  Platform.select({
    ios: 'react-native/Libraries/Components/Switch/SwitchNativeComponent',
    android: 'react-native/Libraries/Components/Switch/AndroidSwitchNativeComponent',
  }),
);

const renderNativeModal = jest.spyOn(Modal.prototype, 'render');
afterEach(() => expect(renderNativeModal).not.toHaveBeenCalled());
afterEach(() => void jest.useRealTimers());

/** Asserts the open overlays, lowest first, and that a screen reader reaches only the last. */
async function expectOverlays(expectedLabels) {
  const listElementsByRole = (role) =>
    screen.container.queryAll(({ props }) => props.role === role);
  await waitFor(() =>
    expect(listElementsByRole('dialog').map(({ props }) => props['aria-label'])).toEqual(
      expectedLabels,
    ),
  );
  const layers = [listElementsByRole('main').at(-1), ...listElementsByRole('dialog')];
  expect(layers.filter((layer) => !hasAriaHidden(layer))).toEqual([layers.at(-1)]);
}

/** Unlike `isHiddenFromAccessibility`, ignores `accessibilityViewIsModal`, which Android lacks. */
function hasAriaHidden(element) {
  return Boolean(element && (element.props['aria-hidden'] || hasAriaHidden(element.parent)));
}

async function typeInBookingSheet() {
  const { session } = await createAccount('manager');
  const [club] = session.user.managedClubs;
  await renderApp(`/clubs/${club.id}/console?date=2027-04-12`, session);
  await pressControl('button', 'New booking: Court 1, 18:00');
  await fillField("Customer's name", 'Dato');
  await expectOverlays(['New booking']);
}

async function openUserSheet() {
  const { user } = (await createAccount('coach')).session;
  await renderApp('/admin?section=users', (await createAccount('admin')).session);
  await fillField('Name, phone or account id', user.phone);
  await pressControl('button', new RegExp(user.displayName));
  await expectOverlays(['Account']);
  return user;
}

test('discards a sheet together with its confirmation', async () => {
  await typeInBookingSheet();
  // The toast's timer could otherwise fire during a slow render.
  jest.useFakeTimers();
  await act(() => showToast('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();

  await pressControl('button', 'Close');
  await expectOverlays(['New booking', 'Discard your changes?']);
  await pressControl('button', 'Discard');
  await expectOverlays([]);
});

test('replaces one sheet with another', async () => {
  await openUserSheet();
  await pressControl('button', 'Delete account');
  await expectOverlays(['Delete account']);
  await pressControl('button', 'Close');
  await expectOverlays([]);
});

test('confirms a dry run over the sheet that started it, and then closes both', async () => {
  const date = Platform.select({ ios: '2027-03-11', android: '2027-03-12' });
  const { booker, friend, matchId } = await createSharedBooking(date);
  const { displayName } = friend.session.user;
  await renderApp(`/matches/${matchId}`, booker.session);
  await pressControl('button', new RegExp(displayName));
  await pressControl('button', 'Remove from the match');
  await expectOverlays([displayName, `Remove ${displayName}?`]);
  await pressControl('button', 'Go back');
  await expectOverlays([displayName]);

  await pressControl('button', 'Remove from the match');
  await pressControl('button', 'Remove');
  await expectOverlays([]);
  const { seats } = await booker.callApi('GET /matches/:matchId', { params: { matchId } });
  expect(seats).toMatchObject([{ userId: booker.session.user.id }]);
});

test('closes a sheet when a tapped push opens another screen', async () => {
  await openUserSheet();
  await act(() => device.tapPush({ path: '/settings/notifications' }));
  expect(await screen.findByText('Changes to my bookings')).toBeOnTheScreen();
  await expectOverlays([]);
});

test('hides a sheet with typed text under the screen of a tapped push, and restores it', async () => {
  await typeInBookingSheet();
  await act(() => device.tapPush({ path: '/settings/notifications' }));
  expect(await screen.findByText('Changes to my bookings')).toBeOnTheScreen();
  await expectOverlays([]);

  await pressBack();
  await expectOverlays(['New booking']);
  expect(screen.getByLabelText("Customer's name")).toHaveProp('text', 'Dato');
});

if (Platform.OS === 'android') {
  test('gives the back button to the topmost overlay, and then to the screen', async () => {
    await typeInBookingSheet();
    await pressBack();
    await expectOverlays(['New booking', 'Discard your changes?']);
    await pressBack();
    await expectOverlays(['New booking']);
    expect(screen.getByLabelText("Customer's name")).toHaveProp('text', 'Dato');

    await pressBack();
    await pressControl('button', 'Discard');
    await expectOverlays([]);
    await pressBack();
    expect(await screen.findByRole('tab', { name: 'Courts' })).toBeSelected();
  });
}

function DigitSheet() {
  const [digits, setDigits] = useState('');
  return (
    <Sheet title="Sheet" onClose={() => {}}>
      <TextField
        label="Digits"
        value={digits}
        onChange={(text) => setDigits(text.replace(/\D/g, ''))}
      />
    </Sheet>
  );
}

test("overwrites the native text of a sheet's field only if its owner changes the text", async () => {
  const setNativeText = jest.spyOn(textInputCommands, 'setTextAndSelection').mockReturnValue();
  await render(<DigitSheet />, { wrapper: OverlayHost });
  const typeText = (text) =>
    fireEvent(screen.getByLabelText('Digits'), 'change', {
      nativeEvent: { text, eventCount: text.length },
    });

  await typeText('1');
  await typeText('12');
  expect(setNativeText).not.toHaveBeenCalled();
  await typeText('12a');
  expect(setNativeText.mock.calls.map(([, , text]) => text)).toEqual(['12']);
});

/** Its owner refuses to turn the switch off again. */
function SwitchSheet() {
  const [isOn, setIsOn] = useState(false);
  return (
    <Sheet title="Sheet" onClose={() => {}}>
      <SwitchRow label="Switch" value={isOn} onChange={() => setIsOn(true)} />
    </Sheet>
  );
}

test("reverts a sheet's native switch only if its owner refuses the change", async () => {
  const commandName = Platform.select({ ios: 'setValue', android: 'setNativeValue' });
  const setNativeValue = jest.spyOn(switchCommands, commandName).mockReturnValue();
  await render(<SwitchSheet />, { wrapper: OverlayHost });
  const toggleSwitch = (value) =>
    fireEvent(screen.getByLabelText('Switch'), 'change', { nativeEvent: { value } });

  await toggleSwitch(true);
  expect(setNativeValue).not.toHaveBeenCalled();
  await toggleSwitch(false);
  expect(setNativeValue.mock.calls.map(([, value]) => value)).toEqual([true]);
});

function RefusedSheet() {
  const [error, setError] = useState();
  useScrollToError(error);
  return (
    <Sheet title="Sheet" onClose={() => {}}>
      <TextField label="Name" value="" onChange={() => {}} error={error} />
      <Button label="Save" onPress={() => setError('Required')} />
    </Sheet>
  );
}

test("scrolls to a sheet's invalid field, which the host renders after its owner", async () => {
  nativeMethods.measureLayout.mockImplementationOnce((_ancestor, callback) => callback(0, 500));
  await render(<RefusedSheet />, { wrapper: OverlayHost });
  await pressControl('button', 'Save');
  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 484 }));
});

function SheetOpener() {
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? <DigitSheet /> : <Button label="Open" onPress={() => setIsOpen(true)} />;
}

// The last sibling receives a touch, unless the renderer flattens it or it has `pointerEvents`.
test('shields the position of a press above the sheet that it opened, for 400 ms', async () => {
  await render(<SheetOpener />, { wrapper: OverlayHost });
  jest.useFakeTimers();
  await fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX: 100, pageY: 200 } });

  const shield = screen.getByLabelText('Sheet').children[0].children.at(-1);
  expect(shield).toHaveStyle({ position: 'absolute', left: 72, top: 172, width: 56, height: 56 });
  expect(shield).toHaveProp('collapsable', false);
  expect(shield).not.toHaveStyle({ pointerEvents: 'none' });
  await act(() => jest.advanceTimersByTime(400));
  expect(shield).not.toBeOnTheScreen();
});

test('draws a sheet on the default background inside another palette', async () => {
  await render(
    <PaletteContext value="ink">
      <DigitSheet />
    </PaletteContext>,
    { wrapper: OverlayHost },
  );
  const panel = screen.getByText('Sheet').parent.parent;
  expect(panel).toHaveStyle({ backgroundColor: '#F5F6F8' });
});

function FailingContent() {
  throw new Error('Rendering failed');
}

test("passes a sheet's render error to the boundary around its opener", async () => {
  jest.spyOn(console, 'error').mockReturnValue();
  await render(
    <LoadBoundary renderFailure={() => <Text>Failure view</Text>}>
      <Sheet title="Sheet" onClose={() => {}}>
        <FailingContent />
      </Sheet>
    </LoadBoundary>,
    { wrapper: OverlayHost },
  );
  expect(await screen.findByText('Failure view')).toBeOnTheScreen();
});
