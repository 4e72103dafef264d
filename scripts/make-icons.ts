import { chromium } from '@playwright/test';
import { markSvg } from '../src/shared/config/mark';
import { chromiumOptions } from './lib/chromium';

const ICONS = [
  ['icon', 'square', 1024],
  ['icon-foreground', 'none', 1024],
  ['splash', 'rounded', 512],
  ['favicon', 'rounded', 96],
] as const;

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const [name, ground, size] of ICONS) {
    const page = await browser.newPage({
      viewport: { width: size, height: size },
    });
    await page.setContent(
      `<body style="margin:0;line-height:0">${markSvg(ground)}</body>`
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
