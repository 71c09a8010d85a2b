import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { reviewsApi } from '../../../state/api/reviews';
import { wantsApi } from '../../../state/api/wants';
import { useMovieAtOnce } from '../../../state/catalog/catalogHooks';
import { useAppSelector } from '../../../state/hooks';
import { useWants } from '../../../state/wants/useWants';
import type { MovieDetail } from '../../../utils/contract/api/movieSearch';
import { counted } from '../../../utils/contract/common/phrases';
import type { Review } from '../../../utils/contract/api/review';
import type { LoadablePages } from '../../../utils/loadable';
import type { ScreenProps, SearchPurpose } from '../../../utils/routes';
import { copiesOfFilm } from '../../../utils/shelf/ownership';
import { wantsOfFilm } from '../../../utils/shelf/wanted';
import { KeptBarcode } from '../../tape/KeptBarcode';
import { MovieHeading } from '../../tape/MovieHeading';
import { ReportButton } from '../../tape/ReportButton';
import { WantNotices } from '../../tape/Wants';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/choices';
import { Row, Section, Stack } from '../../ui/layout';
import { FailureNotice, Notice } from '../../ui/Notice';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Pending } from '../../ui/states';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { Editions } from './Editions';
import { ReviewRow } from './ReviewRow';

function MovieBody({
  movie,
  purpose,
  notice,
  isPartial,
  reviews,
}: {
  reviews: LoadablePages<Review>;
  /** Only what the device knew of it is here so far. */
  isPartial: boolean;
  movie: MovieDetail;
  purpose: SearchPurpose;
  notice: ReactElement | null;
}): ReactElement {
  const navigation = useNavigation();

  const copies = useAppSelector((state) => state.shelf.copies);
  const owned = useMemo(() => copiesOfFilm(copies, movie).length, [copies, movie]);
  const { id: movieId, my_review: own, average_rating: average } = movie;
  const wants = wantsOfFilm(useWants(), movie);
  const [addWant] = wantsApi.useAddWantMutation();
  const want = useAction(() => addWant({ movie_id: movieId }).unwrap());
  const rate = (): void => navigation.navigate('Review', { movieId });

  const header = (
    <>
      {notice}
      <MovieHeading large movie={movie}>
        {average === null ? (
          <Text variant="small" tone="muted">
            {isPartial ? ' ' : 'No ratings yet'}
          </Text>
        ) : (
          <Row wrap>
            <Text variant="number" tone="accentText">
              {average.toFixed(1)}
            </Text>
            <Text variant="small" tone="muted">
              average of {counted(movie.review_count, 'rating')}
            </Text>
          </Row>
        )}
        {owned > 0 && (
          <Text variant="label" tone="good">
            {counted(owned, 'copy', 'copies')} on your shelf
          </Text>
        )}
        {wants.every(({ edition }) => edition) && (
          <Row>
            <Chip label="Want this film" onPress={want.run} />
          </Row>
        )}
      </MovieHeading>
      <WantNotices wants={wants} />
      {movie.overview ? <Text tone="muted">{movie.overview}</Text> : null}
      {movie.editable && (
        <Notice
          text="You added this title by hand. It joins the catalog once one of its editions is approved."
          action={{ label: 'Edit', onPress: () => navigation.navigate('EditTitle', { movieId }) }}
        />
      )}
      {movie.added_by_another && (
        <Notice text="Another collector added this title by hand. If you add a copy, you get a title of your own with the same words." />
      )}
      <Editions movie={movie} purpose={purpose} />
      <Section
        title="Reviews"
        action={
          !movie.added_by_another && <Button kind="quiet" label="Rate/Review" onPress={rate} />
        }
      >
        {own && <ReviewRow review={own} />}
      </Section>
    </>
  );
  return (
    <PagedList
      result={reviews}
      keyOf={byId}
      header={header}
      row={(review) => (review.id === own?.id ? null : <ReviewRow review={review} />)}
      empty={<Text tone="muted">Nobody has reviewed this film yet.</Text>}
    />
  );
}

export function MovieScreen({ route: { params } }: ScreenProps<'Movie'>): ReactElement {
  const { movieId, ...purpose } = params;
  const result = useMovieAtOnce(movieId);
  const reviews = reviewsApi.useReviewsInfiniteQuery(movieId);
  const chosen = useAppSelector(({ chosenMovie }) => chosenMovie);
  const movie = result.currentData;
  return (
    <Screen
      fixed
      title={purpose.copyId ? 'Choose the edition' : 'Movie'}
      actions={
        movie &&
        !movie.editable &&
        !result.isPartial && (
          <ReportButton label="Report this title" target_type="movie" target_id={movie.id} />
        )
      }
      toolbar={purpose.barcode && <KeptBarcode {...purpose} />}
    >
      {movie ? (
        <MovieBody
          movie={movie}
          purpose={purpose}
          reviews={reviews}
          isPartial={result.isPartial}
          notice={<FailureNotice error={result.error} retry={result.refetch} />}
        />
      ) : (
        <Stack style={{ paddingHorizontal: GUTTER }}>
          {chosen?.id === movieId && <MovieHeading large movie={chosen} />}
          <Pending result={result} />
        </Stack>
      )}
    </Screen>
  );
}
