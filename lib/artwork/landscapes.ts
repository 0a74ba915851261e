/** A drawing on a 300 × 200 canvas. Colour lists are vertical gradients, and each outline runs from left to right. */
export interface Landscape {
  sky: string[];
  sun: { x: number; y: number; radius: number; color: string };
  layers: { outline: string; colors: string[] }[];
}

const dunes: Landscape = {
  sky: ['#5b8fd6', '#cfe0f5', '#ffe9cf'],
  sun: { x: 228, y: 74, radius: 13, color: '#fff8e8' },
  layers: [
    { outline: 'M0 132 C60 118 110 128 170 120 S260 104 300 116', colors: ['#f6b26b', '#e98a3c'] },
    { outline: 'M0 150 C50 138 86 104 122 88 C160 110 220 146 300 150', colors: ['#f58a2e', '#d9531a'] },
    { outline: 'M0 150 C50 138 86 104 122 88 C104 126 150 150 120 200', colors: ['#b8401a', '#7d2612'] },
    { outline: 'M0 190 C80 196 170 150 300 170', colors: ['#ee7425', '#b53c12'] },
  ],
};

const peaks: Landscape = {
  sky: ['#173a5e', '#6fa3c0', '#f3d9c4'],
  sun: { x: 182, y: 66, radius: 9, color: '#ffffff' },
  layers: [
    {
      outline: 'M0 130 L60 96 L92 112 L138 66 L160 96 L176 88 L230 128 L300 100',
      colors: ['#f2f5fa', '#7f9bb8'],
    },
    { outline: 'M0 150 L80 128 L112 142 L182 112 L236 150 L300 136', colors: ['#42658a', '#25415f'] },
    { outline: 'M0 168 L110 158 L150 176 L220 160 L300 178', colors: ['#172c43', '#0d1a29'] },
  ],
};

const silverHills: Landscape = {
  sky: ['#8c8c8c', '#ececec'],
  sun: { x: 136, y: 62, radius: 18, color: '#ffffff' },
  layers: [
    { outline: 'M0 110 C80 84 130 120 190 98 S270 92 300 100', colors: ['#b3b3b3', '#d4d4d4'] },
    { outline: 'M0 120 C90 104 150 146 300 122', colors: ['#707070', '#a6a6a6'] },
    { outline: 'M0 176 C100 170 170 132 300 150', colors: ['#262626', '#4a4a4a'] },
  ],
};

const lake: Landscape = {
  sky: ['#463a6e', '#c96f8f', '#ffb36b', '#ffb36b'],
  sun: { x: 150, y: 104, radius: 17, color: '#ffe9b8' },
  layers: [
    { outline: 'M0 92 C30 88 70 102 124 112 H186 C230 100 270 96 300 98', colors: ['#33264a', '#33264a'] },
    { outline: 'M0 112 H300', colors: ['#e5928a', '#3d5578', '#0f2e42'] },
    { outline: 'M0 200 H92 L144 128 H156 L208 200', colors: ['#2b2c40', '#101823'] },
  ],
};

const canyon: Landscape = {
  sky: ['#3fb6c4', '#c9f0ea'],
  sun: { x: 158, y: 52, radius: 8, color: '#ffffff' },
  layers: [
    { outline: 'M0 60 H104 L116 108 H176 L190 74 H300', colors: ['#f2955a', '#c9492f'] },
    { outline: 'M0 96 C90 90 110 160 160 156 S230 110 300 116', colors: ['#a82f35', '#5c1733'] },
    { outline: 'M0 170 C110 150 170 196 300 160', colors: ['#3d1230', '#220b20'] },
  ],
};

const terraces: Landscape = {
  sky: ['#a9cfb4', '#fbf1c7'],
  sun: { x: 92, y: 58, radius: 15, color: '#fffbe6' },
  layers: [
    { outline: 'M0 100 C70 70 150 112 300 72', colors: ['#9dbb7a', '#c6d68c'] },
    { outline: 'M0 108 C100 100 170 146 300 116', colors: ['#5d9150', '#8db558'] },
    { outline: 'M0 168 C90 128 200 140 300 164', colors: ['#27573b', '#173a2b'] },
  ],
};

const city: Landscape = {
  sky: ['#0b1437', '#33377f', '#b0588f'],
  sun: { x: 236, y: 42, radius: 9, color: '#f4f0dc' },
  layers: [
    {
      outline:
        'M0 110 H24 V84 H44 V104 H70 V62 H88 V96 H116 V76 H140 V46 H154 V92 H186 V70 H206 V106 H246 V86 H272 V112 H300',
      colors: ['#272a63', '#4a3675'],
    },
    {
      outline: 'M0 132 H36 V112 H62 V138 H98 V104 H126 V130 H168 V114 H196 V140 H226 V120 H262 V136 H300',
      colors: ['#11142f', '#090b1c'],
    },
  ],
};

/** Rows of frames. `width` and `height` are flex weights. */
export const WELCOME_ROWS: { height: number; frames: { width: number; landscape: Landscape }[] }[] = [
  {
    height: 9,
    frames: [
      { width: 7, landscape: dunes },
      { width: 3, landscape: peaks },
    ],
  },
  {
    height: 8,
    frames: [
      { width: 1, landscape: silverHills },
      { width: 2, landscape: lake },
    ],
  },
  {
    height: 5,
    frames: [
      { width: 3, landscape: canyon },
      { width: 4, landscape: terraces },
      { width: 3, landscape: peaks },
    ],
  },
  {
    height: 6,
    frames: [
      { width: 5, landscape: city },
      { width: 2, landscape: silverHills },
    ],
  },
];

const COVER_LANDSCAPES = [dunes, peaks, lake, canyon, terraces, city];

/** Returns the same landscape for the same `id`. */
export function selectCoverLandscape(id: string): Landscape {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return COVER_LANDSCAPES[checksum % COVER_LANDSCAPES.length] ?? dunes;
}
