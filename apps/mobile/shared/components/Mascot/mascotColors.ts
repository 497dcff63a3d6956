/** The mascot is an illustration, so it keeps its colors in both themes. */
export const MASCOT_COLORS = {
  milk: '#FFFBF0',
  shade: '#F3E8CF',
  ink: '#3D2F25',
  cheek: '#FFC3A8',
  mouth: '#E8746A',
  accent: '#FFA53D',
  glass: '#DFF1F7',
  leaf: '#6DB584',
  lilac: '#9C8BD6',
};
