import { readFileSync, writeFileSync } from 'node:fs';
import allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';
import { PALETTES } from '@/constants/colors';
import { ICON_NAMES } from '@/constants/icons';
import { launchChromium } from './chromium';

const packaged = (file: string) => readFileSync(require.resolve(file));

/** The whole of Ionicons is 390 kB, of which the app draws about thirty glyphs. */
async function cutIconFont() {
  const glyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, allGlyphs[name]]));
  const whole = packaged('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
  const cut = await subsetFont(whole, String.fromCodePoint(...Object.values(glyphs)), {
    targetFormat: 'sfnt',
  });
  writeFileSync('assets/fonts/icons.ttf', cut);
  writeFileSync('assets/fonts/icons.json', `${JSON.stringify(glyphs, null, 2)}\n`);
}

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
  const font = packaged('@expo-google-fonts/scheherazade-new/700Bold/ScheherazadeNew_700Bold.ttf').toString(
    'base64',
  );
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

void cutIconFont().then(drawAppIcons);
