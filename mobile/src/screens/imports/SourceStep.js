import { inMegabytes, LIMITS } from '@tallyshed/domain/limits';
import { counted } from '@tallyshed/domain/words';
import { StyleSheet } from 'react-native';
import { DownloadButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Input } from '../../components/Input';
import { Labelled } from '../../components/Labelled';
import { Row } from '../../components/Layout';
import { Problem } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { partOfText, pickList } from '../../device/importFiles';
import { useAction } from '../../hooks/useAction';
import { listTemplate } from '../../services/imports.js';
import { StepHeading } from './StepHeading';

const PURPOSES = {
  'vessel-list': 'The boxes that a vessel brings. Each is added at the port.',
  manifest: 'The lines that this box should hold, to tally against at the doors.',
  'opening-stock':
    'The boxes already in the yard and the cargo already in the shed, with their true gate-in times.',
};

// The mark saves the server from having to tell the encoding.
const UTF8_MARK = '\ufeff';

const styles = StyleSheet.create({ rows: { height: 150 } });

export function SourceStep({ kind, flow, head }) {
  const opening = useAction(async (sourceOf) => {
    const source = await sourceOf();
    if (source) await flow.open(source);
  });
  const hasPasted = /\S/.test(flow.pasted);
  const mostRows = kind === 'manifest' ? LIMITS.tallyLines : LIMITS.importRows;
  const foot = (
    <>
      <Problem {...opening} />
      <Button
        title={hasPasted ? 'Read the pasted rows' : 'Choose a file'}
        icon={hasPasted ? 'clipboard-outline' : 'document-outline'}
        kind="primary"
        busy={opening.busy}
        onPress={() =>
          opening.run(
            hasPasted ? () => ({ name: 'Pasted rows', part: partOfText(UTF8_MARK + flow.pasted) }) : pickList,
          )
        }
      />
    </>
  );
  return (
    <Screen {...head} foot={foot} narrow>
      <StepHeading number={1} title="Choose a file, or paste" detail={PURPOSES[kind]} />
      <Labelled
        label="Paste rows"
        hint={`Copy them from a spreadsheet, headings too. Or choose an XLSX or CSV file of up to ${inMegabytes(LIMITS.importBytes)} and ${counted(mostRows, 'row')}, with its columns in any order.`}
      >
        <Input
          label="Paste rows"
          multiline
          autoCorrect={false}
          spellCheck={false}
          autoCapitalize="none"
          value={flow.pasted}
          onChangeText={(pasted) => flow.change({ pasted })}
          style={styles.rows}
        />
      </Labelled>
      <Row wrap>
        <DownloadButton title="Download a template" request={listTemplate(kind)} />
        {hasPasted && <Button title="Clear" icon="close" onPress={flow.restart} />}
      </Row>
    </Screen>
  );
}
