import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Modal } from 'react-native';

import { BottomSheet, ConfirmDialog } from '..';
import { AppError, createI18n } from '../../i18n';

const i18n = createI18n('en');
const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());

describe('BottomSheet', () => {
  it.each([
    ['its button', () => fireEvent.press(screen.getByRole('button', { name: 'Close' }))],
    ['the backdrop', () => fireEvent.press(screen.getByTestId('backdrop'))],
    ['Android back', () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
  ])('closes by %s', (_, closeSheet) => {
    const onClose = jest.fn();
    render(<BottomSheet isOpen title="Sheet" onClose={onClose} />, { wrapper });

    closeSheet();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('is presented only after a sibling has been dismissed', async () => {
    const renderSheets = openTitle => (
      <>
        {['First', 'Second'].map(title => (
          <BottomSheet key={title} title={title} isOpen={title === openTitle} onClose={jest.fn()} />
        ))}
      </>
    );
    render(renderSheets('First'), { wrapper });

    screen.rerender(renderSheets('Second'));

    expect(screen.getByRole('heading')).toHaveTextContent('First');
    await advanceTime(250);
    expect(screen.getByRole('heading')).toHaveTextContent('Second');
  });
});

describe('ConfirmDialog', () => {
  function renderDialog(onConfirm) {
    const onClose = jest.fn();
    const props = { title: 'Delete?', message: '', confirmLabel: 'Delete', onConfirm, onClose };
    render(<ConfirmDialog isOpen {...props} />, { wrapper });
    return { onClose, pressConfirm: () => fireEvent.press(screen.getByText('Delete')) };
  }

  it('stays open and shows the error when the action fails', async () => {
    const { onClose, pressConfirm } = renderDialog(() =>
      Promise.reject(new AppError('timeout', '')),
    );

    pressConfirm();
    await advanceTime(0);

    expect(screen.getByRole('alert')).toHaveTextContent(i18n.t('errors.timeout'));
    expect(onClose).not.toHaveBeenCalled();
  });

  it('runs the action once for a double tap', async () => {
    const onConfirm = jest.fn();
    const { pressConfirm } = renderDialog(onConfirm);

    pressConfirm();
    pressConfirm();
    await advanceTime(0);

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });
});
