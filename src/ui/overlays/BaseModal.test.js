import { act, render, screen } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';

import { BaseModal } from './BaseModal';

// As on iOS, a modal's content stays mounted until the platform reports the dismissal.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useState } = require('react');
  function MockModal({ visible, children }) {
    const [wasVisible, setWasVisible] = useState(false);
    if (visible && !wasVisible) setWasVisible(true);
    return wasVisible ? children : null;
  }
  return { __esModule: true, default: MockModal };
});

function NestedModals({ isSheetVisible }) {
  return (
    <BaseModal visible={isSheetVisible} label="sheet">
      <BaseModal visible label="dialog">
        <Text>Discard?</Text>
      </BaseModal>
    </BaseModal>
  );
}

function listPresentedLabels() {
  const modals = screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible);
  return modals.map(({ props }) => props['aria-label']);
}

async function closeSheetUnderDialog() {
  jest.useFakeTimers();
  render(<NestedModals isSheetVisible />);
  await screen.findByText('Discard?');
  screen.rerender(<NestedModals isSheetVisible={false} />);
}

test('a sheet that closes under its dialog dismisses the dialog first', async () => {
  await closeSheetUnderDialog();

  expect(listPresentedLabels()).toEqual(['sheet']);
});

test('the sheet closes when the dialog reports no dismissal', async () => {
  await closeSheetUnderDialog();

  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(listPresentedLabels()).toEqual([]);
});
