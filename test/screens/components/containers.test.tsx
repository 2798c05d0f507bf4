import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  Modal,
  Platform,
  RefreshControl,
  ScrollView,
  TextInput,
  View,
  type MeasureInWindowOnSuccessCallback,
} from 'react-native';
import { Body } from '@/components/layout/Body';
import { Sheet } from '@/components/overlay/Sheet';
import { ToastHost } from '@/components/overlay/ToastHost';
import { usePaneFocus } from '@/hooks/usePaneFocus';
import { dismissToast, showToast } from '@/state/toast';

const handleClose = jest.fn();

function TestSheet() {
  return (
    <Sheet title="Filters" onClose={handleClose}>
      <TextInput aria-label="Rate" />
    </Sheet>
  );
}

function TestBody({ onRefresh }: { onRefresh?: () => Promise<unknown> }) {
  return (
    <Body onRefresh={onRefresh}>
      <TextInput aria-label="Rate" />
    </Body>
  );
}

function TestPane({ selectedId }: { selectedId?: string }) {
  return <View ref={usePaneFocus(selectedId)} />;
}

describe.each([
  { name: 'Body', Container: TestBody },
  { name: 'Sheet', Container: TestSheet },
])('$name when the keyboard opens', ({ Container }) => {
  function createMeasurableView(y: number, height: number) {
    const measureInWindow = (callback: MeasureInWindowOnSuccessCallback) => callback(0, y, 390, height);
    return { measureInWindow } as never;
  }

  const showKeyboard = () => act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  // The viewport ends at 400, and the focused input at 550.
  beforeEach(() => {
    DeviceEventEmitter.emit('keyboardDidHide', {});
    jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValue(createMeasurableView(100, 300));
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(createMeasurableView(500, 50));
    render(<Container />);
  });

  test('scrolls its focused input into view, with a margin', () => {
    fireEvent(screen.getByLabelText('Rate'), 'focus', { stopPropagation: jest.fn() });
    showKeyboard();
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 150 + 32 });
  });

  test('ignores an input that is focused elsewhere', () => {
    showKeyboard();
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

test('pull to refresh shows the spinner until the refresh ends', async () => {
  render(<TestBody onRefresh={async () => undefined} />);
  const refreshControl = screen.UNSAFE_getByType(RefreshControl);
  fireEvent(refreshControl, 'refresh');
  expect(refreshControl.props.refreshing).toBe(true);
  await waitFor(() => expect(refreshControl.props.refreshing).toBe(false));
});

test("Android's back button closes a sheet", () => {
  render(<TestSheet />);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(handleClose).toHaveBeenCalledTimes(1);
});

test('opening a sheet dismisses the keyboard on Android only', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<TestSheet />);
  expect(dismissKeyboard).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test("selecting a row moves the screen reader's focus to the detail pane", () => {
  render(<TestPane />);
  screen.rerender(<TestPane selectedId="row-1" />);
  expect(jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls).toEqual([
    [expect.any(View), 'focus'],
  ]);
});

test.each([
  { tone: 'good', expectedCount: 0 },
  { tone: 'bad', expectedCount: 1 },
] as const)(
  'opening a sheet leaves $expectedCount earlier toasts of tone $tone',
  ({ tone, expectedCount }) => {
    showToast('Earlier result', tone);
    render(<TestSheet />);
    expect(screen.queryAllByText('Earlier result')).toHaveLength(expectedCount);
  },
);

describe('a toast while a sheet is open', () => {
  beforeEach(() => {
    dismissToast();
    render(
      <>
        <TestSheet />
        <ToastHost />
      </>,
    );
    act(() => showToast('Saved'));
  });

  test('is displayed once, inside the Modal', () => {
    expect(screen.getAllByText('Saved')).toHaveLength(1);
    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
  });

  test('is announced on iOS only, which has no live regions', () => {
    const expectedCalls = Platform.OS === 'ios' ? [['Saved']] : [];
    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(expectedCalls);
  });
});
