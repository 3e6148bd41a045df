import { MESSAGES } from '@tallyshed/domain/words';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { open } from '../../navigation/routes';

export const NoSuchPage = ({ navigation }) => (
  <Screen title="Tallyshed">
    <Empty icon="compass-outline" title={MESSAGES.notFound} detail="There is no page at this address.">
      <Button title="Go to Home" kind="primary" onPress={() => open(navigation, 'Home')} />
    </Empty>
  </Screen>
);
