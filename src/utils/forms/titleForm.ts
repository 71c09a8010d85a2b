import * as z from 'zod';
import { year } from '../contract/fields';
import { titleFields } from '../contract/movieSearch';
import { readTypedYear } from './typedFields';

export const titleForm = titleFields.extend({
  release_year: z.string().transform(readTypedYear).pipe(year.nullable()),
});
