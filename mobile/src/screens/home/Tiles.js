import { useNavigation } from '@react-navigation/native';
import { counted } from '@tallyshed/domain/words';
import { StyleSheet } from 'react-native';
import { Line, Lines, TapCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Grid, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { useCan } from '../../hooks/useStation';
import { useAttention } from '../../hooks/useVisits';
import { open, ROUTES } from '../../navigation/routes';
import { space } from '../../theme';

const TILES = [
  'Containers',
  'Gate',
  'Shed',
  'Consignments',
  'Invoices',
  'Yard',
  'Registers',
  'Tariff',
  'Admin',
];

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xs },
});

function AttentionLine() {
  const navigation = useNavigation();
  const { length } = useAttention();
  return (
    <Lines>
      <Line
        icon={length ? 'warning' : 'checkmark-circle'}
        ink={length ? 'warning' : 'good'}
        title="Needs attention"
        detail={length ? counted(length, 'item') : 'Nothing just now'}
        onPress={() => navigation.navigate('Attention')}
      />
    </Lines>
  );
}

/** The areas that this role works in. */
export function Tiles() {
  const [navigation, can] = [useNavigation(), useCan()];
  const names = TILES.filter((name) => can(ROUTES[name].may ?? 'seeContainers'));
  return (
    <Stack gap="sm">
      <Grid columns={Math.min(names.length, useLayout().columnsOf(108))}>
        {names.map((name) => (
          <TapCard
            key={name}
            label={ROUTES[name].title}
            onPress={() => open(navigation, name)}
            style={styles.tile}
          >
            <Icon name={`${ROUTES[name].icon}-outline`} size={24} />
            <Text kind="label">{ROUTES[name].title}</Text>
          </TapCard>
        ))}
      </Grid>
      {can('handleContainers') && <AttentionLine />}
    </Stack>
  );
}
