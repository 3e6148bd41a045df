import { TAGLINE } from '@tallyshed/domain/brand';
import { counted } from '@tallyshed/domain/words';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { Mark } from '../../components/Mark';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useSignIn } from '../../hooks/useSignIn';
import { corner, night, space, themed } from '../../theme';
import { StackedBoxes } from './StackedBoxes';

const useStyles = themed((colors) => ({
  page: { backgroundColor: night.ground },
  content: { flexGrow: 1 },
  beside: { flexDirection: 'row' },
  hero: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between', gap: space.xl, padding: space.xl },
  wideHero: { padding: 56 },
  tagline: { color: night.text },
  sheet: {
    padding: space.xl,
    backgroundColor: colors.card,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  wideSheet: {
    width: 460,
    justifyContent: 'center',
    padding: 56,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
}));

export function SignIn() {
  const styles = useStyles();
  const { wide } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const { start, busy, notice, waiting } = useSignIn();
  return (
    <ScrollView
      role="main"
      bounces={false}
      style={styles.page}
      contentContainerStyle={[styles.content, wide && styles.beside]}
    >
      <View style={[styles.hero, wide && styles.wideHero, { marginTop: top }]}>
        <Mark colors={night} size={44} />
        <Stack gap="xl">
          <StackedBoxes />
          <Text kind="hero" maxFontSizeMultiplier={1.2} style={styles.tagline}>
            {TAGLINE}
          </Text>
        </Stack>
      </View>
      <Stack gap="lg" style={[styles.sheet, wide && styles.wideSheet, { paddingBottom: bottom + space.xl }]}>
        <Stack gap="xs">
          <Text kind="overline">Container freight station</Text>
          <Text kind="title" role="heading">
            Sign in
          </Text>
          <Text ink="muted">Use the work address that your station admin invited. We mail you a code.</Text>
        </Stack>
        {Boolean(notice) && <Notice tone="danger" title={notice} />}
        {waiting > 0 && (
          <Notice
            tone="warning"
            title={`${counted(waiting, 'entry is', 'entries are')} waiting on this device`}
            detail="Work is sent when the person who recorded it signs in."
          />
        )}
        <Button title="Continue with company account" kind="primary" busy={busy} onPress={start} />
      </Stack>
    </ScrollView>
  );
}
