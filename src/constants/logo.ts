/** SVG geometry of the logo, in a square view box. */
export const LOGO = {
  viewBoxSize: 224,
  arcWidth: 16,
  arcs: [
    { path: 'M112 48A64 64 0 0 1 135 171.7', color: 'primary' },
    { path: 'M112 176A64 64 0 0 1 52.7 136', color: 'warning' },
    { path: 'M48 112A64 64 0 0 1 89 52.3', color: 'expense' },
  ],
  leafPath: 'M135 88C108 88 92 99 92 117C92 127 98 133 108 133C125 133 135 116 135 88Z',
  veinPath: 'M95 131L118 107',
  veinWidth: 3.5,
} as const;
