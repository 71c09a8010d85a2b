import type { ReactElement } from 'react';
import { moderationApi } from '../../../state/api/moderation';
import { useMe } from '../../../state/hooks';
import type { EditionWithMovie } from '../../../utils/contract/api/edition';
import type { Movie } from '../../../utils/contract/api/movie';
import { counted, joined } from '../../../utils/contract/common/phrases';
import type { RepairKind, SomeValues } from '../../../utils/contract/api/suggestion';
import { titleWithYear } from '../../../utils/text/tapeText';
import { ChangeLines } from '../../tape/ChangeLines';
import { ALL_FIELDS, Comparison } from '../../tape/Comparison';
import { Poster } from '../../tape/Poster';
import { Card, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';

interface Props {
  kind: RepairKind;
  movie: Movie;
  edition?: EditionWithMovie;
  /** The edition or film that is kept, or the new title. */
  after: SomeValues;
}

const EFFECTS: Record<RepairKind, string> = {
  edition_merge:
    'Its copies and wants move to the edition that is kept, and its barcode finds that one.',
  edition_retire:
    'It leaves the catalog. Its owners keep their copies as not identified, with its details.',
  movie_merge: 'Its editions, copies, wants and reviews move to the film that is kept.',
  movie_rename: 'Every tape of this film shows the new title.',
};

function Impact({ id }: { id: string }): ReactElement {
  return (
    <Loaded result={moderationApi.useRepairImpactQuery(id)}>
      {({ editions, copies, wants, reviews }) => (
        <Notice
          kind="warning"
          text={`This affects ${joined(editions > 0 && counted(editions, 'edition'), counted(copies, 'copy', 'copies'), counted(wants, 'want'), reviews > 0 && counted(reviews, 'review'))}`}
        />
      )}
    </Loaded>
  );
}

function FilmCard({ title, movie }: { title: string; movie: Movie }): ReactElement {
  return (
    <Card fill>
      <Text variant="osd" tone="muted">
        {title}
      </Text>
      <Poster movie={movie} width={72} />
      <Text variant="strong">{titleWithYear(movie)}</Text>
      <Text variant="small" tone="muted">
        {movie.tmdb_id ? 'From TMDB' : 'Added by hand'}
      </Text>
    </Card>
  );
}

/** What a repair does, with what goes beside what is kept. A moderator also sees how much would move. */
export function RepairView({ kind, movie, edition, after }: Props): ReactElement {
  const isOfEdition = kind.startsWith('edition') && edition;
  return (
    <>
      <Text tone="muted">{EFFECTS[kind]}</Text>
      {useMe().is_moderator && <Impact id={isOfEdition ? edition.id : movie.id} />}
      {after.title ? <ChangeLines target_type={kind} before={{}} after={after} /> : null}
      {after.movie && (
        <Row style={{ alignItems: 'stretch' }}>
          <FilmCard title="Goes" movie={movie} />
          <FilmCard title="Is kept" movie={after.movie} />
        </Row>
      )}
      {isOfEdition && (
        <Comparison
          fields={ALL_FIELDS}
          columns={[
            { title: 'Goes', values: edition },
            ...(after.edition ? [{ title: 'Is kept', values: after.edition }] : []),
          ]}
        />
      )}
    </>
  );
}
