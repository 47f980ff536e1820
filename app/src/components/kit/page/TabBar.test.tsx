import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer, useNavigation} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Button, Page, TabBar, Text, usePageInset} from '..';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function Inset() {
  return <Text>inset {usePageInset()}</Text>;
}

function AnyPage() {
  const navigation = useNavigation();
  return (
    <Page>
      <Inset />
      <Button label="Open" onPress={() => navigation.navigate('Detail')} />
    </Page>
  );
}

function HomeStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="First" component={AnyPage} />
      <Stack.Screen name="Detail" component={AnyPage} />
    </Stack.Navigator>
  );
}

test('the bar, and the room left for it, go when a screen is pushed', async () => {
  render(
    <NavigationContainer>
      <Tabs.Navigator
        tabBar={props => <TabBar {...props} />}
        screenOptions={{headerShown: false}}>
        <Tabs.Screen name="Home" component={HomeStack} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
  expect(screen.getByText('inset 83')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', {name: 'Open'}));
  expect(await screen.findByText('inset 15')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});
