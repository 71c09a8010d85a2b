import { copyFieldsWith, type CopyFieldWith } from '../fields/copyFields';

export type GradeField = CopyFieldWith<{ kind: 'grade' }>;
export type Grades = Record<GradeField, number | null>;
export const GRADE_FIELDS = copyFieldsWith({ kind: 'grade' });

/** The mean of the given grades to one decimal, halves up. Null when all five are N/A. */
export function overallGrade(copy: Grades): number | null {
  const given = GRADE_FIELDS.map((field) => copy[field]).filter((value) => value !== null);
  if (given.length === 0) return null;
  return Math.round((given.reduce((sum, value) => sum + value) * 10) / given.length) / 10;
}
