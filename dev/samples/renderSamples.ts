/** Renders the whole-insect samples. Their observations in manifest.json follow this geometry. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const ILLUSTRATION_DIRECTORY = path.join(__dirname, '../../assets/illustrations/source');
const SIDE_PX = 1200;

type Subject = {
  illustration: string;
  transform: string;
  /** Maps each wing's transform in the illustration to a swept-back, resting one. */
  wingTransforms: Record<string, string>;
};

const PENNY: Subject = {
  illustration: 'coin',
  // The drawn coin is 201 units wide, so 1 mm is 30.6 px.
  transform: 'translate(856 630) rotate(14) scale(2.9)',
  wingTransforms: {},
};
const TERMITE: Subject = {
  illustration: 'termite-swarmer',
  transform: 'translate(298 508) scale(0.68)',
  wingTransforms: {
    'translate(17 -21) rotate(24)': 'translate(17 -21) rotate(54)',
    'translate(17 4) rotate(49)': 'translate(17 4) rotate(74)',
  },
};
const ANT: Subject = {
  illustration: 'flying-ant',
  transform: 'translate(298 590) scale(0.88)',
  wingTransforms: {
    'translate(26 -38) rotate(14)': 'translate(26 -38) rotate(38)',
    'translate(20 -16) rotate(37)': 'translate(20 -16) rotate(58)',
  },
};

const SILL = `
  <defs>
    <linearGradient id="daylight" x1="0" y1="0.3" x2="1" y2="0.48">
      <stop offset="0" stop-color="#E2E0CC"/><stop offset="0.55" stop-color="#D6D7C2"/>
      <stop offset="0.68" stop-color="#C3CABF"/><stop offset="1" stop-color="#B3BEB5"/>
    </linearGradient>
    <filter id="brushMarks">
      <feTurbulence type="fractalNoise" baseFrequency="0.0014 0.05" numOctaves="4" seed="7"/>
      <feColorMatrix values="0 0 0 0 0.16  0 0 0 0 0.17  0 0 0 0 0.12  0.5 0 0 0 -0.17"/>
    </filter>
    <filter id="sensorNoise">
      <feTurbulence type="fractalNoise" baseFrequency="0.7" seed="3"/>
      <feColorMatrix values="0 0 0 0 0.1  0 0 0 0 0.1  0 0 0 0 0.1  0.14 0 0 0 -0.04"/>
    </filter>
    <filter id="shadow" x="-20%" y="-20%" width="140%" height="140%">
      <feDropShadow dx="6" dy="9" stdDeviation="7" flood-color="#232A22" flood-opacity="0.42"/>
    </filter>
  </defs>
  <rect width="100%" height="100%" fill="url(#daylight)"/>
  <rect x="-100" y="-100" width="1400" height="1400" transform="rotate(-4 600 600)"
    filter="url(#brushMarks)"/>`;

function buildSubjectMarkup({ illustration, transform, wingTransforms }: Subject): string {
  const svg = readFileSync(path.join(ILLUSTRATION_DIRECTORY, `${illustration}.svg`), 'utf8');
  let markup = svg.replace(/<\/?svg[^>]*>/g, '');
  for (const [original, replacement] of Object.entries(wingTransforms)) {
    if (!markup.includes(original)) throw new Error(`${illustration}.svg has no "${original}"`);
    markup = markup.replaceAll(original, replacement);
  }
  return `<g filter="url(#shadow)"><g transform="${transform}">${markup}</g></g>`;
}

async function renderSample(fileName: string, insect: Subject, blurSigma: number): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE_PX}" height="${SIDE_PX}">
    ${SILL}${buildSubjectMarkup(insect)}${buildSubjectMarkup(PENNY)}
    <rect width="100%" height="100%" filter="url(#sensorNoise)"/>
  </svg>`;
  await sharp(Buffer.from(svg))
    .blur(blurSigma)
    .jpeg({ quality: 88, mozjpeg: true })
    .toFile(path.join(__dirname, fileName));
}

void Promise.all([
  renderSample('whole-termite.jpg', TERMITE, 0.4),
  renderSample('whole-ant.jpg', ANT, 0.4),
  renderSample('blurry-insect.jpg', TERMITE, 13),
]);
