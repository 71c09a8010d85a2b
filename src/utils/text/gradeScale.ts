import type { GradeField } from '../contract/tapes/grade';
import { LIMITS } from '../contract/fields/limits';

/** What each number means for each part, from 10 down to 1. */
const SCALE: Record<GradeField, string[]> = {
  grade_box: [
    'As new, with no flaw under a light',
    'One tiny mark that you must look for',
    'Light shelf wear, square corners',
    'Rubbed edges or a soft corner',
    'A small dent, crack or crease',
    'Plainly worn all over, but sound',
    'A split seam, or a crushed corner',
    'Taped, or a flap or hinge is torn',
    'Pieces are missing',
    'Falling apart',
  ],
  grade_sleeve: [
    'As printed, with full gloss',
    'Bright, with one faint scuff',
    'Light scuffs, and true color',
    'A crease, or a trace of a sticker',
    'A faded spine, or stickers on the art',
    'Plain fading, or a small tear',
    'Writing, stains or lifted print',
    'Cut to fit a case, or badly torn',
    'Water damage, or much of the art is lost',
    'Hardly readable',
  ],
  grade_label: [
    'Clean, straight and firmly stuck',
    'One tiny speck or bubble',
    'Slightly yellowed',
    'Glue spots, or a lifting corner',
    'A shop’s sticker or stamp',
    'Written on, or plainly stained',
    'Peeling, or a piece is torn off',
    'Half covered or torn away',
    'Only scraps are left',
    'Gone, or replaced',
  ],
  grade_seal: [
    'Tight, clear and flawless',
    'Tight, with a faint scuff',
    'Light scuffs, and no holes',
    'A price sticker, or a worn corner',
    'A pinhole or two, or a little slack',
    'A tear shorter than a fingernail',
    'Several tears, or cloudy all over',
    'Split along one edge',
    'Open at one end, but still on',
    'In tatters',
  ],
  grade_playback: [
    'Like a first play, from end to end',
    'A speck or two at the very start',
    'A rare dropout, and clear sound',
    'Some dropouts, but it tracks well',
    'Needs tracking, or has a worn scene',
    'Noise or hiss all the way through',
    'Rolls, or loses sound at times',
    'Long stretches cannot be watched',
    'Sticks or squeals, with hardly a picture',
    'Does not play',
  ],
};

export const gradeMeaning = (field: GradeField, grade: number | null): string | undefined =>
  grade ? SCALE[field][LIMITS.grade.max - grade] : undefined;
