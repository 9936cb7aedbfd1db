import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { Button, Sheet, SheetHost, useUnsavedChangesGuard } from '..';

const Stack = createNativeStackNavigator();

beforeEach(() => jest.useFakeTimers());

/** Shows `component` on a screen above a "Home" screen. */
async function renderScreen(component) {
  const navigation = createNavigationContainerRef();
  const initialState = { routes: [{ name: 'Home' }, { name: 'Subject' }] };
  render(
    <NavigationContainer ref={navigation} initialState={initialState}>
      <SheetHost>
        <Stack.Navigator>
          <Stack.Screen name="Home" component={View} />
          <Stack.Screen name="Subject" component={component} />
          <Stack.Screen name="Other" component={View} />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  return navigation;
}

describe('Sheet', () => {
  const ScreenWithSheet = () => (
    <>
      <Button label="Behind" onPress={jest.fn()} />
      <Sheet isVisible title="Options" onClose={jest.fn()} />
    </>
  );

  test('hides the screen behind it from screen readers', async () => {
    await renderScreen(ScreenWithSheet);

    expect(screen.getByText('Options')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Behind' })).toBeNull();
  });

  test('does not cover a screen that opens above its own', async () => {
    const navigation = await renderScreen(ScreenWithSheet);

    await act(async () => navigation.navigate('Other'));

    expect(screen.queryByText('Options')).toBeNull();
  });
});

describe('useUnsavedChangesGuard', () => {
  function DirtyForm({ navigation }) {
    const { discardSheet, disableGuard } = useUnsavedChangesGuard(true);
    function saveForm() {
      disableGuard();
      navigation.goBack();
    }
    return (
      <>
        <Button label="Save" onPress={saveForm} />
        {discardSheet}
      </>
    );
  }

  test.each([
    ['Keep editing', 'Subject'],
    ['Discard', 'Home'],
  ])('"%s" after going back ends on %s', async (label, expectedRoute) => {
    const navigation = await renderScreen(DirtyForm);
    await act(async () => navigation.goBack());

    fireEvent.press(screen.getByRole('button', { name: label }));

    expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
  });

  test('a saved form leaves without a question', async () => {
    const navigation = await renderScreen(DirtyForm);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(navigation.getCurrentRoute().name).toBe('Home');
  });
});
