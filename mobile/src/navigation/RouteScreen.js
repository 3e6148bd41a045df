import { MESSAGES } from '@tallyshed/domain/words';
import { useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { Awaiting, Empty } from '../components/States';
import { useCan } from '../hooks/useStation';
import * as firstScreens from '../screens/first';
import { soundParamsOf } from './params';
import { open, ROUTES } from './routes';

let screens = firstScreens;

/** The browser build fetches the forms and their libraries after Home is up. A phone has them all along. */
export async function loadLaterScreens() {
  screens = { ...firstScreens, ...(await import('../screens/later')) };
}

function Loaded({ route, navigation }) {
  const [attempt, setAttempt] = useState({});
  const Component = screens[route.name];
  const params = useMemo(() => soundParamsOf(route.name, route.params), [route.name, route.params]);
  useEffect(() => {
    if (Component || attempt.problem) return;
    const problem = { message: 'This screen could not be fetched. Try again, or reload the page.' };
    loadLaterScreens().then(
      () => setAttempt({}),
      () => setAttempt({ problem }),
    );
  }, [Component, attempt]);

  if (Component) return <Component params={params} navigation={navigation} />;
  return (
    <Screen title={ROUTES[route.name].title}>
      <Awaiting problem={attempt.problem} retry={() => setAttempt({})} />
    </Screen>
  );
}

/** Every route's screen, behind its permission and inside a boundary that a crash cannot cross. */
export function RouteScreen({ route, navigation }) {
  const { title, may } = ROUTES[route.name];
  const can = useCan();
  const home = <Button title="Go to Home" kind="primary" onPress={() => open(navigation, 'Home')} />;

  if (may && !can(may)) {
    return (
      <Screen title={title}>
        <Empty
          icon="lock-closed-outline"
          title={MESSAGES.notYourRole}
          detail="Ask your station admin if you need it."
        >
          {home}
        </Empty>
      </Screen>
    );
  }
  const crashed = ({ resetErrorBoundary }) => (
    <Screen title={title}>
      <Empty
        icon="construct-outline"
        title="This screen ran into a fault"
        detail="Everything that you saved is safe, and pending work is still being sent."
      >
        {route.name !== 'Home' && home}
        <Button title="Try again" onPress={resetErrorBoundary} />
      </Empty>
    </Screen>
  );
  return (
    <ErrorBoundary fallbackRender={crashed} resetKeys={[route.params]}>
      <Loaded key={route.params?.id} route={route} navigation={navigation} />
    </ErrorBoundary>
  );
}
