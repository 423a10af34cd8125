export const PICTURE_WIDTH = 540;

// A square if possible, then ever taller. Past the last step a chat app's copy would be unreadable.
const FIT_STEPS = [
  { fontSize: 44, maxHeight: PICTURE_WIDTH },
  { fontSize: 36, maxHeight: PICTURE_WIDTH },
  { fontSize: 30, maxHeight: 675 },
  { fontSize: 26, maxHeight: 810 },
  { fontSize: 23, maxHeight: 960 },
  { fontSize: 20, maxHeight: 1170 },
] as const;

export interface PictureLayout {
  readonly status: 'measuring' | 'fitted' | 'tooLong';
  readonly fontSize: number;
  readonly height: number;
}

export const INITIAL_PICTURE_LAYOUT: PictureLayout = {
  status: 'measuring',
  fontSize: FIT_STEPS[0].fontSize,
  height: PICTURE_WIDTH,
};

/** Accepts a picture that measured `height` at `fontSize`, or else picks the next size to measure. */
export function getNextLayout(fontSize: number, height: number): PictureLayout {
  const isFitted = FIT_STEPS.some(
    (step) => step.fontSize === fontSize && Math.round(height) <= step.maxHeight,
  );
  if (isFitted) return { status: 'fitted', fontSize, height };
  const smallerStep = FIT_STEPS.find((step) => step.fontSize < fontSize);
  return smallerStep
    ? { ...INITIAL_PICTURE_LAYOUT, fontSize: smallerStep.fontSize }
    : { status: 'tooLong', fontSize, height };
}
