// Each scene is the picture artwork/<id>.svg plus its `texts`, rotated by `angleDegrees` about the
// centre. Their sentences are in the sample table, in samples/camera.json.

const SERIF = 'Scene Serif';
const SANS = 'Scene Sans';
const HANDWRITING = 'Scene Handwriting';
const JAPANESE = 'Scene Japanese';

export const FONT_FILES = {
  [SERIF]: 'lora-latin-600-normal.woff2',
  [SANS]: 'zen-maru-gothic-latin-700-normal.woff2',
  [HANDWRITING]: 'patrick-hand-latin-400-normal.woff2',
  [JAPANESE]: 'zen-maru-gothic-japanese-500-normal.woff2',
};

const MENU_ROWS = [
  ['Soupe de légumes', '8 €'],
  ['Risotto aux légumes', '16 €'],
  ['Porc grillé', '18 €'],
  ['Salade de fruits', '6 €'],
  ['Gâteau au chocolat', '7 €'],
  ["Jus d'orange", '4 €'],
];

function stackLines(lines, { y, linePitch, ...style }) {
  return lines.map((text, index) => ({ text, y: y + index * linePitch, ...style }));
}

/** `columns` run right to left. Each is `[text, furigana?]`; the furigana reads its first word. */
function createBalloonText(columns, x, y) {
  const stackCharacters = (text, size, position) =>
    stackLines([...text], {
      ...position,
      size,
      linePitch: size * 1.06,
      family: JAPANESE,
      color: '#111',
    });
  return columns.flatMap(([text, furigana = ''], index) => [
    ...stackCharacters(text, 36, { x: x - index * 62, y }),
    ...stackCharacters(furigana, 14, { x: x - index * 62 + 31, y: y - 16 }),
  ]);
}

export const SCENES = {
  menu: {
    label: 'Menu (French)',
    angleDegrees: -2,
    texts: [
      { text: 'Menu de la semaine', x: 540, y: 375, size: 54, color: '#7a2620' },
      ...MENU_ROWS.flatMap(([dish, price], index) => [
        { text: dish, x: 272, y: 515 + index * 83, align: 'left' },
        { text: price, x: 808, y: 515 + index * 83, align: 'right' },
      ]),
      { text: 'Tous nos produits sont locaux.', x: 540, y: 1050, size: 28 },
    ].map((item) => ({ family: SERIF, size: 34, color: '#2b2118', ...item })),
  },
  streetSign: {
    label: 'Street sign (Spanish)',
    texts: [
      ...stackLines(['Prohibido', 'aparcar'], {
        y: 410,
        linePitch: 92,
        size: 78,
        color: '#a51f1b',
      }),
      { text: 'Excepto domingos y festivos', y: 615, size: 38 },
      { text: 'Estación de trenes', x: 515, y: 838, size: 54 },
      { text: 'Museo de la ciudad', x: 565, y: 1023, size: 54 },
    ].map((item) => ({ x: 540, family: SANS, color: '#1c232b', ...item })),
  },
  note: {
    label: 'Handwritten note (French)',
    angleDegrees: 1.5,
    texts: [
      { text: 'Bienvenue à Paris !', y: 480 },
      ...stackLines(['Vos clés sont dans', 'votre chambre.'], { y: 620, linePitch: 74 }),
      ...stackLines(['Merci de fermer cette', 'fenêtre avant de partir.'], {
        y: 840,
        linePitch: 74,
      }),
    ].map((item) => ({
      x: 275,
      align: 'left',
      size: 58,
      family: HANDWRITING,
      color: '#1f3585',
      ...item,
    })),
  },
  manga: {
    label: 'Manga page (Japanese)',
    texts: [
      ...createBalloonText([['今夜は'], ['月がとても', 'つき'], ['きれいです']], 652, 150),
      ...createBalloonText([['あそこまで'], ['歩いて', 'ある'], ['行けますか', 'い']], 694, 552),
      ...createBalloonText([['それは'], ['無理だよ', 'むり']], 268, 526),
      ...createBalloonText([['それなら'], ['飛んで', 'と'], ['行こうよ', 'い']], 208, 986),
    ],
  },
  game: {
    label: 'Game scene (French)',
    texts: [
      { text: 'La dernière lumière', y: 95, size: 38 },
      ...stackLines(
        [
          'La lumière a disparu depuis trois',
          'jours. Les bateaux ne peuvent pas',
          'trouver le port. Aidez-nous !',
        ],
        { x: 72, y: 810, linePitch: 52, align: 'left' },
      ),
      { text: 'Je pars tout de suite.', y: 1044 },
      { text: 'Je reviendrai plus tard.', y: 1150 },
    ].map((item) => ({ x: 390, size: 35, family: SERIF, color: '#33220f', ...item })),
  },
};

export const CAMERA_SCENE_IDS = ['menu', 'streetSign', 'note'];
