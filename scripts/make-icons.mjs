// Draws the mark, a running track opened into a C with a dumbbell in its
// infield, and renders every image in assets/ from it.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { chromiumPath } from './chromium-path.js';

const ORANGE = '#d23c00';
const BRIGHT_ORANGE = '#ff7a33';
const CHALK = '#f6f3ef';

// Lengths are on a square of 1024 whose origin is its centre.
const LINE = 52;
/** From one lane to the next, and from one plate to the next. */
const PITCH = 76;
const LANE_RADII = [208, 208 + PITCH];
const HALF_STRAIGHT = 84;
const HALF_OPENING = (40 * Math.PI) / 180;
/** The open side weighs less, so the mark sits right of centre to look central. */
const NUDGE = 22;

/** @param {number} radius */
function lane(radius) {
  const x = HALF_STRAIGHT + radius * Math.cos(HALF_OPENING);
  const y = radius * Math.sin(HALF_OPENING);
  const bend = `A${radius} ${radius} 0 0 0`;
  return `<path fill="none" stroke="currentColor" stroke-width="${LINE}" stroke-linecap="round"
    d="M${x} ${-y} ${bend} ${HALF_STRAIGHT} ${-radius} H${-HALF_STRAIGHT}
       ${bend} ${-HALF_STRAIGHT} ${radius} H${HALF_STRAIGHT} ${bend} ${x} ${y}"/>`;
}

/** @param {{ x: number, width: number, height: number }} part */
function block({ x, width, height }) {
  return `<rect fill="currentColor" x="${x - width / 2}" y="${-height / 2}"
    width="${width}" height="${height}" rx="${LINE / 2}"/>`;
}

const DUMBBELL = [
  { x: 0, width: 370, height: 46 },
  ...[-1, 1].flatMap(side => [
    { x: side * 96, width: LINE, height: 216 },
    { x: side * (96 + PITCH), width: LINE, height: 140 }
  ])
];

const MARK = `<g transform="translate(${NUDGE})">
  ${LANE_RADII.map(lane).join('')}
  ${DUMBBELL.map(block).join('')}
</g>`;

/** Android may crop an adaptive icon to a circle 66/108 of its width. */
const ADAPTIVE_SCALE = 0.66;
const FULL_SCALE = 1.3;

const IMAGES = [
  { name: 'icon', ink: CHALK, scale: 1, ground: ORANGE },
  { name: 'adaptive-icon', ink: CHALK, scale: ADAPTIVE_SCALE },
  { name: 'adaptive-icon-monochrome', ink: 'white', scale: ADAPTIVE_SCALE },
  { name: 'splash-light', ink: ORANGE, scale: FULL_SCALE },
  { name: 'splash-dark', ink: BRIGHT_ORANGE, scale: FULL_SCALE },
  { name: 'notification-icon', ink: 'white', scale: FULL_SCALE, size: 96 },
  { name: 'favicon', ink: CHALK, scale: 1.15, ground: ORANGE, size: 48 }
];

const browser = await chromium.launch({ executablePath: chromiumPath() });
try {
  const page = await browser.newPage();
  for (const { name, ink, scale, ground, size = 1024 } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin: 0; background: ${ground ?? 'none'}">
      <svg viewBox="-512 -512 1024 1024" style="display: block; color: ${ink}">
        <g transform="scale(${scale})">${MARK}</g>
      </svg>`);
    await page.screenshot({
      path: fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)),
      omitBackground: !ground
    });
    console.log(`assets/${name}.png`);
  }
} finally {
  await browser.close();
}
