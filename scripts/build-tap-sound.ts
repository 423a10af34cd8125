// Synthesizes the tap sound, a wooden bead's click, as a sum of decaying sine waves.
import { mkdirSync, writeFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

const SAMPLE_RATE_HZ = 44_100;
const DURATION_SECONDS = 0.08;
const MAX_SAMPLE = 2 ** 15 - 1;
const PARTIALS = [
  { frequencyHz: 820, amplitude: 0.3, decaySeconds: 0.01 },
  { frequencyHz: 1730, amplitude: 0.22, decaySeconds: 0.006 },
  { frequencyHz: 3150, amplitude: 0.1, decaySeconds: 0.003 },
];

function computeSample(index: number): number {
  const seconds = index / SAMPLE_RATE_HZ;
  const level = PARTIALS.reduce(
    (sum, { frequencyHz, amplitude, decaySeconds }) =>
      sum +
      amplitude * Math.sin(2 * Math.PI * frequencyHz * seconds) * Math.exp(-seconds / decaySeconds),
    0,
  );
  return Math.round(level * MAX_SAMPLE);
}

const samples = Array.from({ length: SAMPLE_RATE_HZ * DURATION_SECONDS }, (_, index) =>
  computeSample(index),
);
const wave = new WaveFile();
wave.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
mkdirSync('assets/generated', { recursive: true });
writeFileSync('assets/generated/tap.wav', wave.toBuffer());
