import { colors, tint } from '@theme';

export const mapColors = {
  sea: colors.page,
  land: colors.muted,
  coast: tint(colors.link, 0.45),
  river: tint(colors.link, 0.22),
  border: colors.control,
  state: tint(colors.control, 0.5),
  grid: tint(colors.textFaint, 0.1),
  city: colors.text,
  town: colors.textFaint,
};
