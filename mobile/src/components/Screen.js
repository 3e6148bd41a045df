import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { space, TARGET, themed } from '../theme';
import { IconButton } from './Button';
import { LinkStrip } from './Freshness';
import { Row, Stack } from './Layout';
import { Scroller } from './Scroller';
import { Awaiting } from './States';
import { Text } from './Text';

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  tabHead: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  head: { padding: space.xs, borderBottomWidth: 1, borderColor: colors.border },
  end: { minWidth: TARGET, justifyContent: 'flex-end' },
  centred: { textAlign: 'center' },
  body: { padding: space.lg, paddingBottom: space.xxl, gap: space.xl },
  narrow: { width: '100%', maxWidth: 680, alignSelf: 'center' },
  foot: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '55%',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  footContent: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
}));

function Head({ title, overline, subtitle, actions }) {
  const [styles, navigation] = [useStyles(), useNavigation()];
  if (overline) {
    return (
      <Row style={styles.tabHead}>
        <Stack gap="none" grow>
          <Text kind="overline" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {overline}
          </Text>
          <Text kind="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        </Stack>
        {actions}
      </Row>
    );
  }
  return (
    <Row gap="xs" style={styles.head}>
      <IconButton
        icon="arrow-back"
        label="Back"
        onPress={() =>
          navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs', { screen: 'Home' })
        }
      />
      <Stack gap="none" grow>
        <Text
          kind="heading"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.centred}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            kind="figure"
            ink="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.centred}
          >
            {subtitle}
          </Text>
        )}
      </Stack>
      <Row gap="none" style={styles.end}>
        {actions}
      </Row>
    </Row>
  );
}

/**
 * Every screen's frame. A tab's screen has an `overline`; any other has a back arrow. `foot` holds the main action.
 * The children scroll, unless they are a list and say `fixed`. `narrow` keeps a form readable on a desktop.
 */
export function Screen({ foot, fixed, narrow, banner = true, tries, children, ...head }) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const aboveTabs = !useLayout().wide && head.overline;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: aboveTabs ? 0 : bottom },
      ]}
    >
      {/* Edge-to-edge Android no longer makes room for the keyboard itself. */}
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <Head {...head} />
        {banner && <LinkStrip />}
        {fixed ? (
          <Stack gap="none" grow style={narrow && styles.narrow}>
            {children}
          </Stack>
        ) : (
          <Scroller tabIndex={0} tries={tries} contentContainerStyle={[styles.body, narrow && styles.narrow]}>
            {children}
          </Scroller>
        )}
        {Boolean(foot) && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.foot}
            contentContainerStyle={[styles.footContent, styles.narrow]}
          >
            {foot}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Shows a screen once its `read` has arrived, and until then the wait or the failure under the same title. */
export function Arrived({ read, title, children }) {
  if (read.data) return children(read.data);
  return (
    <Screen title={title}>
      <Awaiting {...read} />
    </Screen>
  );
}
