/** Sizes for views. Nothing is really laid out: these only let lists and drawings fill a screen. */
export const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const GROWING_HEIGHT = 640;
const ROW_HEIGHT = 88;

const points = (value: unknown): number | undefined =>
  typeof value === 'number' ? value : undefined;

export const sizeOf = (
  props: Record<string, unknown>
): { width: number; height: number } => ({
  width: points(props.width) ?? SCREEN.width,
  height:
    points(props.height) ?? (props.flex || props.flexGrow ? GROWING_HEIGHT : ROW_HEIGHT),
});
