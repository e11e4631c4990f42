import { useSession } from '../auth';
import { Stack, useStackOptions } from './stack';
import { TabNavigator } from './TabNavigator';

function SignInStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Welcome" getComponent={() => require('../screens/WelcomeScreen').default} />
      <Stack.Screen name="Code" getComponent={() => require('../screens/CodeScreen').default} />
      <Stack.Screen name="SignUp" getComponent={() => require('../screens/SignUpScreen').default} />
      <Stack.Screen name="LegalDocument" getComponent={() => require('../screens/LegalDocumentScreen').default} />
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  return useSession().session ? <TabNavigator /> : <SignInStack />;
}
