import { NavigationContainer, NavigationIndependentTree } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test/render';
import { Button, Text } from '../../ui';
import { FormScreen, Header, useLeaveAfterSave } from '..';

const Stack = createNativeStackNavigator();

function Editor({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const leave = useLeaveAfterSave();
  return (
    <FormScreen
      header={<Header title="Editor" />}
      footer={<Button label="Save" onPress={leave} />}
      hasUnsavedChanges={hasUnsavedChanges}
    >
      <Text>Fields</Text>
    </FormScreen>
  );
}

function renderEditor({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  return renderWithProviders(
    <NavigationIndependentTree>
      <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List">{() => null}</Stack.Screen>
          <Stack.Screen name="Editor">
            {() => <Editor hasUnsavedChanges={hasUnsavedChanges} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </NavigationIndependentTree>,
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('leaves an unchanged form without asking', async () => {
  await renderEditor({ hasUnsavedChanges: false });

  pressButton('Back');

  expect(screen.queryByText('Fields')).toBeNull();
});

it('stays on a changed form when the user keeps editing', async () => {
  await renderEditor({ hasUnsavedChanges: true });

  pressButton('Back');
  pressButton('Keep editing');

  expect(screen.getByText('Fields')).toBeOnTheScreen();
});

it('leaves a changed form when the user discards the changes', async () => {
  await renderEditor({ hasUnsavedChanges: true });

  pressButton('Back');
  pressButton('Discard');

  expect(screen.queryByText('Fields')).toBeNull();
});

it('leaves without asking after a save', async () => {
  await renderEditor({ hasUnsavedChanges: true });

  pressButton('Save');

  expect(screen.queryByText('Fields')).toBeNull();
});
