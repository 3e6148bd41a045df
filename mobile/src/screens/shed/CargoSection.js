import { useNavigation } from '@react-navigation/native';
import { totalsOf } from '@tallyshed/domain/cargo';
import { takesDestuff } from '@tallyshed/domain/visit';
import { DownloadButton } from '../../components/ActionButton';
import { Line, Lines, Section } from '../../components/Card';
import { tallySheet } from '../../services/papers.js';
import { CargoLineCard } from './CargoLineCard';
import { totalsInWords } from './Goods';

const SHOWN = 3;

/** On a container's detail: its manifest before de-stuffing, and its cargo after. */
export function CargoSection({ visit, history }) {
  const navigation = useNavigation();
  const { id, cargoLines, manifestLines } = visit;
  if (!visit.destuffedAt && !takesDestuff(visit) && !manifestLines.length) return null;

  const [screen, title, lines] = visit.destuffedAt
    ? ['Cargo', 'All cargo lines', cargoLines]
    : ['Manifest', 'Manifest', manifestLines];
  const detail = lines.length ? totalsInWords(totalsOf(lines)) : !visit.linesMissing && 'No lines yet';
  return (
    <Section title="Cargo">
      {cargoLines.slice(0, SHOWN).map((line) => (
        <CargoLineCard key={line.id} item={line} visit={visit} />
      ))}
      <Lines>
        <Line
          icon="list-outline"
          title={title}
          detail={detail}
          onPress={() => navigation.navigate(screen, { id })}
        />
      </Lines>
      {history?.destuffs.some(({ voidedAt }) => !voidedAt) && (
        <DownloadButton title="Tally sheet" request={tallySheet(id)} />
      )}
    </Section>
  );
}
