import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { ConfirmProvider } from '../contexts/ConfirmContext';
import '../locales/i18n';
import { useDiscardConfirmation } from './useDiscardConfirmation';

const Stack = createNativeStackNavigator();

function ListScreen() {
  return <Text>List</Text>;
}

function FormScreen() {
  const navigation = useNavigation();
  const { allowRemoval } = useDiscardConfirmation(true);

  const handleSave = () => {
    allowRemoval();
    navigation.goBack();
  };

  return (
    <>
      <Button label="Back" onPress={() => navigation.goBack()} />
      <Button label="Save" onPress={handleSave} />
    </>
  );
}

function renderUnsavedForm() {
  render(
    <ConfirmProvider>
      <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List" component={ListScreen} />
          <Stack.Screen name="Form" component={FormScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ConfirmProvider>,
  );
}

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

describe('useDiscardConfirmation', () => {
  it('keeps the screen when the user cancels', async () => {
    renderUnsavedForm();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByText('Save')).toBeOnTheScreen();
  });

  it('removes the screen when the user confirms', async () => {
    renderUnsavedForm();

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.queryByText('Save')).toBeNull();
  });

  it('removes the screen without asking after allowRemoval', async () => {
    renderUnsavedForm();

    await pressButton('Save');

    expect(screen.queryByText('Save')).toBeNull();
  });
});
