import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { isPassing } from '../services/http.js';
import { corner, space } from '../theme';
import { useTones } from './Badge';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const ICONS = { danger: 'alert-circle', warning: 'warning', good: 'checkmark-circle' };

const styles = StyleSheet.create({
  notice: { padding: space.md, borderWidth: 1, borderRadius: corner.card },
});

/** Something to know before going on. `children` are the buttons that deal with it. */
export function Notice({ tone = 'info', title, detail, children }) {
  // On a phone, the alert role alone is not read out.
  useEffect(() => {
    if (tone === 'danger') AccessibilityInfo.announceForAccessibility(title);
  }, [tone, title]);
  return (
    <Stack gap="sm" role={tone === 'danger' ? 'alert' : 'status'} style={[styles.notice, useTones()[tone]]}>
      <Row top>
        <Icon name={ICONS[tone] ?? 'information-circle'} ink={tone} />
        <Stack gap="none" grow>
          <Text kind="strong" ink={tone}>
            {title}
          </Text>
          {Boolean(detail) && <Text ink={tone}>{detail}</Text>}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

/** A failure in the person's words, with a retry when trying again could help. */
export function Problem({ problem, retry, children }) {
  if (!problem) return null;
  const title =
    problem.code === 'BAD_INPUT' && problem.fields ? Object.values(problem.fields)[0] : problem.message;
  return (
    <Notice tone="danger" title={title} detail={problem.reason !== title && problem.reason}>
      {retry && isPassing(problem) && <Button title="Retry" icon="refresh" onPress={retry} />}
      {children}
    </Notice>
  );
}

/** Says which part of a working screen is missing because a read failed. */
export const PartMissing = ({ title, read: { problem, retry } }) => (
  <Notice tone="neutral" title={title} detail={problem.message}>
    <Button title="Retry" icon="refresh" onPress={retry} />
  </Notice>
);
