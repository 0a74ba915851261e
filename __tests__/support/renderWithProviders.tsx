import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ACCOUNT_ID, createFakeServices, mockApi } from './fakeServices';
import { OWN_ACCOUNT } from './fixtures';
import { ToastHost } from '@/components/ui/ToastHost';
import { OwnAccountContext } from '@/hooks/accounts/useOwnAccount';
import { ServicesContext } from '@/hooks/session/useServices';
import { SessionContext } from '@/hooks/session/useSession';
import { createAccountSession } from '@/stores/session/createAccountSession';
import { hideToast } from '@/stores/toastStore';

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

/** Renders `Screen`, pushed over an empty "Tabs" route, for a signed-in member with a real session. */
export function renderWithProviders(Screen, { params, otherRouteNames = [], ...options } = {}) {
  return renderNavigator(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={EmptyScreen} />
      <Stack.Screen name="Subject" component={Screen} />
      {otherRouteNames.map((name) => (
        <Stack.Screen key={name} name={name} component={EmptyScreen} />
      ))}
    </Stack.Navigator>,
    {
      ...options,
      containerProps: { initialState: { routes: [{ name: 'Tabs' }, { name: 'Subject', params }] } },
    },
  );
}

export async function renderNavigator(
  navigator,
  { containerProps, procedures = {}, services = createFakeServices(), prepareSession },
) {
  hideToast();
  mockApi(procedures);
  const session = await createAccountSession(services, ACCOUNT_ID);
  // Garbage collection timers would keep Jest running.
  const defaults = session.queryClient.getDefaultOptions();
  session.queryClient.setDefaultOptions({
    queries: { ...defaults.queries, gcTime: Infinity },
    mutations: { ...defaults.mutations, gcTime: Infinity },
  });
  await prepareSession?.(session);

  const navigation = createNavigationContainerRef();
  render(
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <QueryClientProvider client={session.queryClient}>
          <OwnAccountContext value={OWN_ACCOUNT}>
            <GestureHandlerRootView>
              <NavigationContainer ref={navigation} {...containerProps}>
                {navigator}
              </NavigationContainer>
              <ToastHost />
            </GestureHandlerRootView>
          </OwnAccountContext>
        </QueryClientProvider>
      </SessionContext>
    </ServicesContext>,
  );
  // Lets the effects that start on mount finish.
  await act(async () => undefined);
  return { session, services, navigation };
}
