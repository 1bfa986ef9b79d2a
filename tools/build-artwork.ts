import { readFileSync } from 'node:fs';
import { PALETTES } from '@/constants/colors';
import { launchChromium } from './chromium';

const FONT_FILE = require.resolve('@expo-google-fonts/scheherazade-new/700Bold/ScheherazadeNew_700Bold.ttf');

const { leaf, gold } = PALETTES.light;

/** `scale` is the word's size as a share of the picture's; Android masks away the outer third of its icon. */
const PICTURES = [
  { file: 'assets/images/icon.png', size: 1024, scale: 0.5, ground: leaf },
  { file: 'assets/images/mark.png', size: 1024, scale: 0.35, ground: 'transparent' },
  { file: 'public/icon-192.png', size: 192, scale: 0.46, ground: leaf },
  { file: 'public/icon-512.png', size: 512, scale: 0.46, ground: leaf },
];

/** The mark is فَعَلَ, the verb that names every pattern. */
async function drawAppIcons() {
  const font = readFileSync(FONT_FILE, 'base64');
  const browser = await launchChromium();
  for (const { file, size, scale, ground } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>@font-face { font-family: mark; src: url(data:font/ttf;base64,${font}) }</style>
      <body style="margin: 0; height: 100vh; display: grid; place-content: center; background: ${ground}">
        <div style="font: ${size * scale}px/1 mark; color: ${gold}; padding-top: 0.05em">فَعَلَ</div>`);
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({ path: file, omitBackground: true });
  }
  await browser.close();
}

void drawAppIcons();
