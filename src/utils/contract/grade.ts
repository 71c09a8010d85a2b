import * as z from 'zod';
import { LIMITS } from './limits';

export const GRADE_FIELDS = [
  'grade_box',
  'grade_sleeve',
  'grade_label',
  'grade_seal',
  'grade_playback',
] as const;
export type GradeField = (typeof GRADE_FIELDS)[number];
export type Grades = Record<GradeField, number | null>;

const GRADE_MESSAGE = `Choose a whole number from ${LIMITS.grade.min} to ${LIMITS.grade.max}.`;
export const oneToTen = z
  .int(GRADE_MESSAGE)
  .min(LIMITS.grade.min, GRADE_MESSAGE)
  .max(LIMITS.grade.max, GRADE_MESSAGE);

const grade = oneToTen.nullable();
export const grades = z.object({
  grade_box: grade,
  grade_sleeve: grade,
  grade_label: grade,
  grade_seal: grade,
  grade_playback: grade,
});

/** The mean of the given grades to one decimal, halves up. Null when all five are N/A. */
export function overallGrade(copy: Grades): number | null {
  const given = GRADE_FIELDS.map((field) => copy[field]).filter((value) => value !== null);
  if (given.length === 0) return null;
  return Math.round((given.reduce((sum, value) => sum + value) * 10) / given.length) / 10;
}
