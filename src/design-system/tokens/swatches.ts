/** `hex` is the light-theme color and the value that is stored. */
export const SWATCHES = [
  { name: 'green', hex: '#468C40', darkHex: '#7CC070' },
  { name: 'orange', hex: '#C96412', darkHex: '#F2A159' },
  { name: 'red', hex: '#CC4638', darkHex: '#F08878' },
  { name: 'amber', hex: '#A77806', darkHex: '#E3B84B' },
  { name: 'teal', hex: '#1B8A78', darkHex: '#58C4B0' },
  { name: 'olive', hex: '#7C8220', darkHex: '#B7BD55' },
  { name: 'brown', hex: '#94603A', darkHex: '#CF9F78' },
  { name: 'blue', hex: '#3379C2', darkHex: '#7DB3EE' },
  { name: 'indigo', hex: '#5B64CC', darkHex: '#9FA6F2' },
  { name: 'purple', hex: '#8A52C2', darkHex: '#C39BEE' },
  { name: 'pink', hex: '#C64A87', darkHex: '#F08FBC' },
  { name: 'slate', hex: '#657581', darkHex: '#A2B1BC' },
] as const;

export type Swatch = (typeof SWATCHES)[number];

export type SwatchName = Swatch['name'];
