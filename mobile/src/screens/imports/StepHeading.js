import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';

export const StepHeading = ({ number, title, detail }) => (
  <Stack gap="none">
    <Text kind="overline">Step {number} of 3</Text>
    <Text kind="title" role="heading" aria-level={2}>
      {title}
    </Text>
    <Text ink="muted">{detail}</Text>
  </Stack>
);
