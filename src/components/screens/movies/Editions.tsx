import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useChooseEdition } from '../../../state/catalog/useChooseEdition';
import type { MovieDetail } from '../../../utils/contract/api/movieSearch';
import type { SearchPurpose } from '../../../utils/routes';
import { NOT_IDENTIFIED } from '../../../utils/text/tapeText';
import { EditionRow } from '../../tape/EditionRow';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/choices';
import { Section, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/sheets/Sheet';

export function Editions({
  movie,
  purpose,
}: {
  movie: MovieDetail;
  purpose: SearchPurpose;
}): ReactElement {
  const navigation = useNavigation();
  const choose = useChooseEdition(purpose);
  const [isFixing, setFixing] = useState(false);
  const approved = movie.editions.filter(({ status }) => status === 'approved');
  const verb = purpose.copyId ? 'Use this' : 'Add copy';

  function fix(editionId: string): void {
    setFixing(false);
    navigation.navigate('SuggestFix', { editionId });
  }
  const [only, another] = approved;
  return (
    <Section
      title="Editions"
      action={
        only && (
          <Button
            kind="quiet"
            label="Suggest fix"
            onPress={() => (another ? setFixing(true) : fix(only.id))}
          />
        )
      }
    >
      <Stack gap={0}>
        {movie.editions.map((edition) => (
          <EditionRow
            key={edition.id}
            edition={edition}
            onPress={() => navigation.navigate('Edition', { ...purpose, editionId: edition.id })}
            actions={
              edition.status !== 'rejected' && (
                <Chip
                  label={verb}
                  onPress={() => choose({ movieId: movie.id, editionId: edition.id })}
                />
              )
            }
          />
        ))}
        <ListRow
          title={NOT_IDENTIFIED}
          detail="Shelve it now, and work out the edition later."
          onPress={() => choose({ movieId: movie.id })}
        />
      </Stack>
      <Button
        kind={only && !purpose.barcode ? 'secondary' : 'primary'}
        label="Add new edition"
        onPress={() => navigation.navigate('NewEdition', { ...purpose, movieId: movie.id })}
      />
      {isFixing && (
        <Sheet title="Which edition needs a fix?" onClose={() => setFixing(false)}>
          {approved.map((edition) => (
            <EditionRow key={edition.id} edition={edition} onPress={() => fix(edition.id)} />
          ))}
        </Sheet>
      )}
    </Section>
  );
}
