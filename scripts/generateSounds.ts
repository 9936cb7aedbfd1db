/**
 * Synthesises the alert sounds in assets/sounds.
 *
 * The sounds differ in rhythm and pitch contour, which survive engine noise better than timbre.
 * Their energy lies between 0.7 and 5 kHz, where phone speakers are loudest.
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { AlertKind } from '../src/services/device';

type Note = { startS: number; durationS: number; frequencyHz: number };

type Sound = {
  notes: Note[];
  /** The amplitudes of the fundamental and of each following harmonic. */
  harmonicAmplitudes: number[];
  /** The exponential decay of each note. Zero sustains it. */
  decayPerS: number;
};

const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
/** 1 dB below full scale, so that resampling on the phone does not clip. */
const PEAK_AMPLITUDE = 0.89 * 32_767;
/** Fades each note in and out to avoid a click. */
const FADE_S = 0.006;
/** Bluetooth intercoms drop the first samples while they resume playback. */
const LEADING_SILENCE_S = 0.06;

const PITCH_HZ = { G5: 784, B5: 988, C6: 1047, E6: 1319, F6: 1397, G6: 1568, B6: 1976, C7: 2093 };

const SOUNDS: Record<AlertKind, Sound> = {
  // Two fast bursts that alternate over a tritone.
  hazard: {
    notes: [0, 0.8].flatMap((burstStartS) =>
      [0, 1, 2, 3, 4, 5].map((index) => ({
        startS: burstStartS + index * 0.105,
        durationS: 0.09,
        frequencyHz: index % 2 === 0 ? PITCH_HZ.B6 : PITCH_HZ.F6,
      })),
    ),
    harmonicAmplitudes: [1, 0.2, 0.3],
    decayPerS: 0,
  },
  // A falling two-note call, played twice.
  incident: {
    notes: [0, 0.75].flatMap((callStartS) => [
      { startS: callStartS, durationS: 0.2, frequencyHz: PITCH_HZ.E6 },
      { startS: callStartS + 0.2, durationS: 0.42, frequencyHz: PITCH_HZ.B5 },
    ]),
    harmonicAmplitudes: [1, 0.5, 0.3, 0.1],
    decayPerS: 3,
  },
  // A rising major arpeggio that ends on a long note.
  release: {
    notes: [
      { startS: 0, durationS: 0.16, frequencyHz: PITCH_HZ.G5 },
      { startS: 0.16, durationS: 0.16, frequencyHz: PITCH_HZ.C6 },
      { startS: 0.32, durationS: 0.16, frequencyHz: PITCH_HZ.E6 },
      { startS: 0.48, durationS: 0.16, frequencyHz: PITCH_HZ.G6 },
      { startS: 0.64, durationS: 1.1, frequencyHz: PITCH_HZ.C7 },
    ],
    harmonicAmplitudes: [1, 0.3, 0.08],
    decayPerS: 2.6,
  },
};

function getNoteSample(sound: Sound, note: Note, timeS: number): number {
  const elapsedS = timeS - note.startS;
  const remainingS = note.durationS - elapsedS;
  if (elapsedS < 0 || remainingS < 0) return 0;

  const fade = Math.min(1, elapsedS / FADE_S, remainingS / FADE_S);
  const phase = 2 * Math.PI * note.frequencyHz * elapsedS;
  const waveform = sound.harmonicAmplitudes.reduce(
    (sum, amplitude, index) => sum + amplitude * Math.sin((index + 1) * phase),
    0,
  );
  return waveform * fade * Math.exp(-sound.decayPerS * elapsedS);
}

function synthesiseSamples(sound: Sound): number[] {
  const endS = Math.max(...sound.notes.map((note) => note.startS + note.durationS));
  const sampleCount = Math.ceil((LEADING_SILENCE_S + endS) * SAMPLE_RATE_HZ);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ - LEADING_SILENCE_S;
    return sound.notes.reduce((sum, note) => sum + getNoteSample(sound, note, timeS), 0);
  });
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => Math.round((sample / peak) * PEAK_AMPLITUDE));
}

/** Mono 16-bit linear PCM, which both platforms accept as a notification sound. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // Linear PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(sample, WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE),
  );
  return wav;
}

for (const [kind, sound] of Object.entries(SOUNDS)) {
  const outputPath = path.join(__dirname, '..', 'assets', 'sounds', `${kind}.wav`);
  writeFileSync(outputPath, encodeWav(synthesiseSamples(sound)));
}
