import * as z from 'zod';
import { year } from '../contract/fields/values';
import { titleFields } from '../contract/api/movieSearch';
import { readTypedYear } from './typedFields';

export const titleForm = titleFields.extend({
  release_year: z.string().transform(readTypedYear).pipe(year.nullable()),
});
