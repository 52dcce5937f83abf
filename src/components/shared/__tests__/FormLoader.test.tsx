import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { create } from 'zustand';

import { renderScreen } from '@dev/testing/render-screen';

import { FormLoader, FormScreen, TextField } from '..';

async function renderDoorEditor() {
  const saveDoor = jest.fn();
  const useDoorQuery = create(() => ({ data: { name: 'Lobby', version: 1 } }));

  await renderScreen(function DoorEditor() {
    return (
      <FormLoader title="Edit door" query={useDoorQuery()}>
        {(door) => (
          <FormScreen
            title="Edit door"
            submitLabel="Save"
            initialValues={{ name: door.name }}
            onSubmit={(values) => saveDoor({ ...values, version: door.version })}
          >
            <TextField name="name" label="Name" />
          </FormScreen>
        )}
      </FormLoader>
    );
  });
  return { saveDoor, receiveDoor: (data) => act(async () => useDoorQuery.setState({ data })) };
}

async function enterName(name) {
  await fireEventAsync.changeText(screen.getByLabelText('Name'), name);
}

async function pressSave() {
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
}

describe('FormLoader', () => {
  it('updates an unedited form when a newer record arrives', async () => {
    const { receiveDoor } = await renderDoorEditor();

    await receiveDoor({ name: 'Reception', version: 2 });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reception');
  });

  it('saves edits with the version that they started from', async () => {
    const { saveDoor, receiveDoor } = await renderDoorEditor();
    await enterName('Lobby east');
    await receiveDoor({ name: 'Reception', version: 2 });

    await pressSave();

    expect(saveDoor).toHaveBeenCalledWith({ name: 'Lobby east', version: 1 });
  });

  it('uses the new version for edits that follow a save', async () => {
    const { saveDoor, receiveDoor } = await renderDoorEditor();
    await enterName('Lobby east');
    await pressSave();
    await receiveDoor({ name: 'Lobby east', version: 2 });
    await enterName('Lobby west');

    await pressSave();

    expect(saveDoor).toHaveBeenLastCalledWith({ name: 'Lobby west', version: 2 });
  });
});
