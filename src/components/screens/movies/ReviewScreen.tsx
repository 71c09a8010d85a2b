import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { moviesApi } from '../../../state/api/movies';
import { reviewsApi } from '../../../state/api/reviews';
import { useMovie } from '../../../state/catalog/catalogHooks';
import type { MovieDetail } from '../../../utils/contract/api/movieSearch';
import { joined } from '../../../utils/contract/common/phrases';
import { type Review, type ReviewInput, reviewInput } from '../../../utils/contract/api/review';
import type { ScreenProps } from '../../../utils/routes';
import { GradeInput } from '../../tape/GradeInput';
import { MovieHeading } from '../../tape/MovieHeading';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { LiveText } from '../../ui/LiveText';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { ScreenFor } from '../../ui/ScreenFor';
import { SubmitButton } from '../../ui/SubmitButton';
import { useAction, useSubmit } from '../../ui/useAction';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { useReplace } from '../../ui/useReplace';

const TITLE = 'Rate and review';

function ReviewForm({ movie }: { movie: MovieDetail }): ReactElement {
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const { id: movieId, my_review: own } = movie;
  const form = useForm({
    resolver: zodResolver(reviewInput),
    defaultValues: { rating: own?.rating ?? 0, body: own?.body ?? '' },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const [saveReview] = reviewsApi.useSaveReviewMutation();
  const [deleteReview] = reviewsApi.useDeleteReviewMutation();
  const [readMovie] = moviesApi.useLazyMovieQuery();
  const replace = useReplace<Review | null, ReviewInput>({
    start: own,
    write: (values, seen) =>
      saveReview({
        movieId,
        ...values,
        seen: seen && { rating: seen.rating, body: seen.body },
      }).unwrap(),
    read: async () => (await readMovie(movieId).unwrap()).my_review,
    holds: (saved, { rating, body }) => saved?.rating === rating && saved.body === body,
    name: 'Your review',
    describe: (saved) => (saved ? joined(`${saved.rating}/10`, saved.body) : 'No review'),
  });

  const save = useSubmit(form, async (values) => {
    if (!(await replace(values))) return;
    allowLeaving();
    navigation.goBack();
  });
  const remove = useAction(async () => {
    if (
      !(await confirm({
        title: 'Delete your review?',
        text: 'Your rating goes with it.',
        action: 'Delete',
      }))
    )
      return;
    await deleteReview(movieId).unwrap();
    allowLeaving();
    navigation.goBack();
  });

  const { rating: ratingError } = form.formState.errors;
  return (
    <Screen title={TITLE} footer={<SubmitButton label="Save" action={save} />}>
      <MovieHeading movie={movie} />
      <Controller
        control={form.control}
        name="rating"
        render={({ field }) => (
          <GradeInput
            required
            label="Rating"
            hint="For the film, not the tape"
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {ratingError?.message && (
        <LiveText variant="small" tone="danger">
          {ratingError.message}
        </LiveText>
      )}
      <Field
        control={form.control}
        name="body"
        label="Review"
        multiline
        hint="Optional. Reviews are public, even when your shelf is private."
      />
      {own && <Button kind="danger" label="Delete review" onPress={remove.run} />}
    </Screen>
  );
}

export function ReviewScreen({ route: { params } }: ScreenProps<'Review'>): ReactElement {
  return (
    <ScreenFor title={TITLE} result={useMovie(params.movieId)}>
      {(movie) => <ReviewForm movie={movie} />}
    </ScreenFor>
  );
}
