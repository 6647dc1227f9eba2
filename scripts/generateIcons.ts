import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { HERO_GRADIENT, PALETTES } from '@/components/theme';

import { findChromium } from './findChromium';

const SOURCE_PATH = path.join(__dirname, '../assets/icon.svg');
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

const GRADIENT = `linear-gradient(${HERO_GRADIENT.join(', ')})`;
// On the 108 dp canvas, this leaves a margin inside the 66 dp circle that Android never crops.
const ADAPTIVE_MARK_SCALE = 58 / 108;

interface Icon {
  fileName: string;
  sizePx: number;
  /** The width of the SVG as a fraction of `sizePx`. */
  markScale: number;
  color: string;
  /** A CSS background. Without one the image is transparent. */
  background?: string;
}

const { light, dark } = PALETTES;

const ICONS: readonly Icon[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    markScale: 0.78,
    color: light.onHero,
    background: GRADIENT,
  },
  {
    fileName: 'favicon.png',
    sizePx: 48,
    markScale: 0.92,
    color: light.onHero,
    background: GRADIENT,
  },
  {
    fileName: 'adaptive-foreground.png',
    sizePx: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    color: light.onHero,
  },
  {
    fileName: 'adaptive-monochrome.png',
    sizePx: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    color: light.onHero,
  },
  { fileName: 'splash-light.png', sizePx: 1024, markScale: 1, color: light.brand },
  { fileName: 'splash-dark.png', sizePx: 1024, markScale: 1, color: dark.brand },
];

function createHtml(svg: string, { markScale, color, background = 'none' }: Icon): string {
  return `<!doctype html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background}; }
      svg { width: ${markScale * 100}vw; color: ${color}; }
    </style>
    ${svg}`;
}

async function generateIcons(): Promise<void> {
  const svg = readFileSync(SOURCE_PATH, 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(createHtml(svg, icon));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, icon.fileName),
        omitBackground: icon.background === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

generateIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
