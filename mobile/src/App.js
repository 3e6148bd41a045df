import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { memo, useEffect, useState } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { Toasts } from './components/toasts';
import { buildProblem } from './device/apiUrl';
import { GestureRoot } from './device/GestureRoot';
import { answerOpener } from './device/signInPopup';
import { onSavedElsewhere } from './device/tabs';
import { useKeepInSync } from './hooks/useKeepInSync';
import { Navigation } from './navigation/Navigation';
import { restoreSession, USER_KEY } from './offline/session.js';
import { SignIn } from './screens/signIn/SignIn';
import { CannotStart, FirstRefresh, Interlude } from './screens/signIn/Starting';
import { Scheme } from './theme';

SplashScreen.preventAutoHideAsync();

const isSignInPopup = answerOpener();

const SignedIn = memo(function SignedIn() {
  useKeepInSync();
  return useSelector((state) => Boolean(state.workingSet.setup)) ? <Navigation /> : <FirstRefresh />;
});

function Session() {
  const dispatch = useDispatch();
  const { ready, token } = useSelector((state) => state.session);
  const [problem, setProblem] = useState(null);
  const [fontsLoaded, fontsFailed] = useFonts({
    IBMPlexSans_400Regular,
    IBMPlexSans_700Bold,
    JetBrainsMono_600SemiBold,
    ...Ionicons.font,
  });

  useEffect(() => {
    if (problem) return undefined;
    const restore = () => dispatch(restoreSession()).catch(setProblem);
    restore();
    return onSavedElsewhere((key) => key === USER_KEY && restore());
  }, [dispatch, problem]);

  // A browser redraws text when its font arrives; a phone does not.
  const showable = Boolean((ready || problem) && (fontsLoaded || fontsFailed || Platform.OS === 'web'));
  useEffect(() => {
    if (showable) SplashScreen.hide();
  }, [showable]);

  if (!showable) return null;
  if (buildProblem) return <CannotStart detail={buildProblem} />;
  if (problem)
    return (
      <CannotStart
        detail={`This device’s storage could not be read: ${problem.message}`}
        retry={() => setProblem(null)}
      />
    );
  return (
    <>
      <StatusBar style={token ? 'auto' : 'light'} />
      {token ? <SignedIn key={token} /> : <SignIn />}
    </>
  );
}

export function App({ store }) {
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <Scheme value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
            {isSignInPopup ? (
              <Interlude
                icon="checkmark"
                title="You can close this window"
                detail="Tallyshed carries on in the window that opened it."
              />
            ) : (
              <Session />
            )}
            <Toasts />
          </Scheme>
        </Provider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
