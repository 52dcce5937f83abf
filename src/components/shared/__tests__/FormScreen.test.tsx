import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { number, object, string } from 'yup';

import { ApiError, createNetworkError } from '@/api/api-error';
import { renderScreen } from '@dev/testing/render-screen';

import { Button, FormScreen, NumberField, SwitchField, TextField } from '..';

const Stack = createNativeStackNavigator();
const doorSchema = object({ name: string().required('Enter a name.'), width: number().nullable() });

function DoorList({ navigation }) {
  return <Button label="Add door" onPress={() => navigation.navigate('Editor')} />;
}

async function renderDoorForm(saveDoor = jest.fn()) {
  function DoorEditor({ navigation }) {
    return (
      <FormScreen
        title="New door"
        submitLabel="Save"
        initialValues={{ name: '', hasReader: false, readerId: '', width: null }}
        validationSchema={doorSchema}
        onSubmit={async (values) => {
          await saveDoor(values);
          navigation.goBack();
        }}
      >
        {({ values }) => (
          <>
            <TextField name="name" label="Name" />
            <SwitchField name="hasReader" label="Has a reader" />
            {values.hasReader && <TextField name="readerId" label="Reader" />}
            <NumberField name="width" label="Width" isDecimal />
          </>
        )}
      </FormScreen>
    );
  }

  await renderScreen(() => (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="List" component={DoorList} />
      <Stack.Screen name="Editor" component={DoorEditor} />
    </Stack.Navigator>
  ));
  await pressButton('Add door');
  return saveDoor;
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function enterText(label, text) {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

async function submitDoor() {
  await enterText('Name', 'Lobby');
  await pressButton('Save');
}

function rejectWithFieldErrors(fieldErrors) {
  const error = new ApiError({ status: 422, code: 'invalid', message: 'Not valid.', fieldErrors });
  return jest.fn().mockRejectedValue(error);
}

describe('errors', () => {
  it('shows a validation error instead of saving', async () => {
    const saveDoor = await renderDoorForm();

    await pressButton('Save');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
    expect(saveDoor).not.toHaveBeenCalled();
  });

  it("keeps the server's field error while another field is edited", async () => {
    await renderDoorForm(rejectWithFieldErrors({ name: 'That name is taken.' }));
    await submitDoor();

    await enterText('Width', '2');

    expect(screen.getByText('That name is taken.')).toBeOnTheScreen();
  });

  it("clears the server's field error when that field is edited", async () => {
    await renderDoorForm(rejectWithFieldErrors({ name: 'That name is taken.' }));
    await submitDoor();
    await screen.findByText('That name is taken.');

    await enterText('Name', 'Lobby east');

    expect(screen.queryByText('That name is taken.')).not.toBeOnTheScreen();
  });

  it('shows a server error for a field that the form lacks', async () => {
    await renderDoorForm(rejectWithFieldErrors({ siteId: 'That site was deleted.' }));

    await submitDoor();

    expect(await screen.findByText(/That site was deleted/)).toBeOnTheScreen();
  });

  it('keeps the entered text after a failed save', async () => {
    await renderDoorForm(jest.fn().mockRejectedValue(createNetworkError()));

    await submitDoor();

    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lobby');
  });

  it('shows a toast when a save fails after the user has left', async () => {
    let rejectSave;
    await renderDoorForm(() => new Promise((_, reject) => (rejectSave = reject)));
    await submitDoor();
    await pressButton('Back');

    await act(async () => rejectSave(createNetworkError()));

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  });
});

describe('input', () => {
  it('saves once when the button is pressed twice', async () => {
    const saveDoor = await renderDoorForm(jest.fn(() => new Promise(() => {})));
    await enterText('Name', 'Lobby');
    const button = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(saveDoor).toHaveBeenCalledTimes(1);
  });

  it('reads a decimal comma as a decimal point', async () => {
    const saveDoor = await renderDoorForm();
    await enterText('Width', '1,5');

    await submitDoor();

    expect(saveDoor).toHaveBeenCalledWith(expect.objectContaining({ width: 1.5 }));
  });

  it('refuses text in a number field', async () => {
    await renderDoorForm();
    await enterText('Width', '1e3');

    await submitDoor();

    expect(await screen.findByText('Enter a number.')).toBeOnTheScreen();
  });

  it('orders a field that appears later by its position on the screen', async () => {
    await renderDoorForm();

    await fireEventAsync.press(screen.getByRole('switch', { name: 'Has a reader' }));

    expect(screen.getByLabelText('Reader')).toHaveProp('enterKeyHint', 'next');
    expect(screen.getByLabelText('Width')).toHaveProp('enterKeyHint', 'done');
  });
});

describe('discard prompt', () => {
  it('leaves an unedited form without asking', async () => {
    await renderDoorForm();

    await pressButton('Back');

    expect(screen.queryByText('New door')).not.toBeOnTheScreen();
  });

  it('leaves without asking after a successful save', async () => {
    await renderDoorForm();

    await submitDoor();

    await waitFor(() => expect(screen.queryByText('New door')).not.toBeOnTheScreen());
  });

  it('keeps the edits when the user declines to discard them', async () => {
    await renderDoorForm();
    await enterText('Name', 'Lobby');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Lobby');
  });

  it('leaves when the user discards the edits', async () => {
    await renderDoorForm();
    await enterText('Name', 'Lobby');
    await pressButton('Back');

    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Add door' })).toBeOnTheScreen();
    expect(screen.queryByText('New door')).not.toBeOnTheScreen();
  });
});
