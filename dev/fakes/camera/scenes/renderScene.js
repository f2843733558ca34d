import { memoize } from 'es-toolkit/function';
import { createCanvas, loadImage } from '../canvas.js';
import { FONT_FILES, SCENES } from './scenes.js';

async function loadFont(family) {
  const fontFace = new FontFace(family, `url(/vendor/fonts/${FONT_FILES[family]})`);
  document.fonts.add(await fontFace.load());
}

async function drawScene(sceneId) {
  const { texts, angleDegrees = 0 } = SCENES[sceneId];
  const [artwork] = await Promise.all([
    loadImage(`/scenes/${sceneId}.svg`),
    ...Array.from(new Set(texts.map(({ family }) => family)), loadFont),
  ]);
  const canvas = createCanvas(artwork.width, artwork.height);
  const context = canvas.getContext('2d');
  context.drawImage(artwork, 0, 0);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((angleDegrees * Math.PI) / 180);
  context.translate(-canvas.width / 2, -canvas.height / 2);
  context.wordSpacing = '3px';
  for (const { text, x, y, size, family, color, align = 'center' } of texts) {
    Object.assign(context, { font: `${size}px "${family}"`, fillStyle: color, textAlign: align });
    context.fillText(text, x, y);
  }
  return canvas;
}

/** Resolves the scene's bitmap as a shared canvas, which callers must not draw on. */
export const renderScene = memoize(drawScene);
