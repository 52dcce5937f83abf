import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createStatusError } from '@/api/api-error';
import { renderScreen } from '@dev/testing/render-screen';

import { Button, ConfirmSheet, DateRangeSheet, NoteSheet, OptionSheet, useSheet } from '..';

async function openSheet(SheetComponent, props) {
  await renderScreen(function SheetOwner() {
    const sheet = useSheet();
    return (
      <>
        <Button label="Open" onPress={sheet.open} />
        <SheetComponent {...sheet.props} title="Sheet title" {...props} />
      </>
    );
  });
  await pressButton('Open');
  await screen.findByText('Sheet title');
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

describe('ConfirmSheet', () => {
  it('closes after the action succeeds', async () => {
    await openSheet(ConfirmSheet, { confirmLabel: 'Revoke', onConfirm: jest.fn() });

    await pressButton('Revoke');

    await waitFor(() => expect(screen.queryByText('Sheet title')).not.toBeOnTheScreen());
  });

  it('shows why the action failed', async () => {
    const onConfirm = jest.fn().mockRejectedValue(createStatusError(403));
    await openSheet(ConfirmSheet, { confirmLabel: 'Revoke', onConfirm });

    await pressButton('Revoke');

    expect(await screen.findByText(/don't have permission/)).toBeOnTheScreen();
  });

  it('opens again after it was cancelled', async () => {
    await openSheet(ConfirmSheet, { confirmLabel: 'Revoke', onConfirm: jest.fn() });
    await pressButton('Cancel');

    await pressButton('Open');

    expect(await screen.findByText('Sheet title')).toBeOnTheScreen();
  });
});

describe('NoteSheet', () => {
  async function enterNote(text) {
    const onSubmit = jest.fn();
    await openSheet(NoteSheet, {
      submitLabel: 'Resolve',
      requiredMessage: 'Add a note.',
      onSubmit,
    });
    await fireEventAsync.changeText(screen.getByLabelText('Note'), text);
    return onSubmit;
  }

  it('refuses a required note that is only spaces', async () => {
    const onSubmit = await enterNote('   ');

    await pressButton('Resolve');

    expect(await screen.findByText('Add a note.')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('submits the trimmed note', async () => {
    const onSubmit = await enterNote(' Door closed ');

    await pressButton('Resolve');

    expect(onSubmit).toHaveBeenCalledWith('Door closed');
  });

  it('asks before discarding a typed note', async () => {
    await enterNote('Door closed');

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('OptionSheet', () => {
  it('filters the options by the search text', async () => {
    const options = ['Zürich', 'Chicago'].map((label) => ({ value: label, label }));
    await openSheet(OptionSheet, { options, isSearchable: true, onSelect: jest.fn() });

    await fireEventAsync.changeText(screen.getByLabelText('Search'), 'zur');

    expect(await screen.findByRole('radio')).toHaveTextContent('Zürich');
  });
});

describe('DateRangeSheet', () => {
  it('selects a preset computed from the site date', async () => {
    const onSelect = jest.fn();
    await openSheet(DateRangeSheet, { today: '2028-03-01', onSelect });

    await fireEventAsync.press(screen.getByRole('radio', { name: 'Last month' }));

    expect(onSelect).toHaveBeenCalledWith({ from: '2028-02-01', to: '2028-02-29' });
  });
});
