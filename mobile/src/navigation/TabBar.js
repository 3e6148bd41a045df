import { can } from '@tallyshed/domain/permissions';
import { ROLES } from '@tallyshed/domain/vocabulary';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Stack } from '../components/Layout';
import { Mark } from '../components/Mark';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { useUser } from '../hooks/useStation';
import { corner, RAIL_WIDTH, space, themed, useColors } from '../theme';
import { TABS } from './routes';

const useStyles = themed((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 58 },
  rail: {
    flexGrow: 0,
    flexShrink: 0,
    width: RAIL_WIDTH,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  railContent: { flexGrow: 1, padding: space.md, gap: space.md },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: corner.card,
  },
  railCurrent: { backgroundColor: colors.sunken },
  inset: { padding: space.sm },
}));

const tabsOf = (user) => Object.entries(TABS).filter(([, { may }]) => !may || can(user, may));

function Tab({ tab: { title, icon }, current, kind, ...props }) {
  return (
    <Tap role="tab" label={title} aria-selected={current} {...props}>
      <Icon name={current ? icon : `${icon}-outline`} ink={current ? 'accent' : 'muted'} size={22} />
      <Text kind={kind} ink={current ? 'text' : 'muted'} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
    </Tap>
  );
}

/** A phone has room for five tabs, so an admin reaches the rest from Home. */
export function BottomTabs({ current, onOpen }) {
  const [styles, user] = [useStyles(), useUser()];
  const tabs = tabsOf(user).filter(([, tab]) => !(tab.notOnAdminsPhone && can(user, 'administer')));
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {tabs.map(([name, tab]) => (
        <Tab
          key={name}
          tab={tab}
          kind="tag"
          current={name === current}
          onPress={() => onOpen(name)}
          style={styles.tab}
        />
      ))}
    </View>
  );
}

export function SideRail({ current, onOpen }) {
  const [styles, user] = [useStyles(), useUser()];
  return (
    <ScrollView
      role="navigation"
      style={[styles.rail, { paddingTop: useSafeAreaInsets().top }]}
      contentContainerStyle={styles.railContent}
    >
      <View style={styles.inset}>
        <Mark colors={useColors()} size={32} />
      </View>
      <Stack role="tablist" gap="xs" style={{ flexGrow: 1 }}>
        {tabsOf(user).map(([name, tab]) => (
          <Tab
            key={name}
            tab={tab}
            kind="strong"
            current={name === current}
            onPress={() => onOpen(name)}
            style={[styles.railTab, name === current && styles.railCurrent]}
          />
        ))}
      </Stack>
      <View style={styles.inset}>
        <Text kind="label" numberOfLines={1}>
          {user.name}
        </Text>
        <Text kind="small">{ROLES[user.role]}</Text>
      </View>
    </ScrollView>
  );
}
