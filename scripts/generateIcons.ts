/** Renders assets/mark.svg into the app icons. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { colors } from '../src/theme';

type IconSpecification = {
  fileName: string;
  sizePx: number;
  /** The size of the mark's view box as a fraction of the image. */
  markScale: number;
  backgroundColor?: string;
  isMonochrome?: boolean;
};

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');

/** Keeps the mark inside the central 61% circle, which no Android launcher mask crops. */
const ADAPTIVE_MARK_SCALE = 0.64;

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 1, backgroundColor: colors.accent },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: ADAPTIVE_MARK_SCALE },
  {
    fileName: 'monochrome-icon.png',
    sizePx: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    isMonochrome: true,
  },
  { fileName: 'splash-icon.png', sizePx: 1024, markScale: 1 },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 1.4, isMonochrome: true },
];

function createIconHtml(markSvg: string, icon: IconSpecification): string {
  return `<style>
    body { margin: 0; overflow: hidden; background: ${icon.backgroundColor ?? 'transparent'}; }
    svg {
      display: block;
      scale: ${icon.markScale};
      filter: ${icon.isMonochrome ? 'brightness(0) invert(1)' : 'none'};
    }
  </style>${markSvg}`;
}

async function generateIcons(): Promise<void> {
  const markSvg = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(createIconHtml(markSvg, icon));
      await page.screenshot({
        path: path.join(ASSET_DIRECTORY, icon.fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
