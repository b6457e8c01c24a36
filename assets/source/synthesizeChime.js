// Writes assets/recast_chime.wav. Run it with `node assets/source/synthesizeChime.js`.
// A melody of struck bells sounds unlike a message tone (one short sound) and a bite alarm (beeps
// of one pitch).
const { Buffer } = require('node:buffer');
const fs = require('node:fs');

const OUTPUT_PATH = 'assets/recast_chime.wav';
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
const PEAK_AMPLITUDE = 0.95 * 0x7fff;

const PHRASE_COUNT = 4;
const PHRASE_SECONDS = 2;
const NOTE_SPACING_SECONDS = 0.24;
const ATTACK_SECONDS = 0.004;
const FADE_OUT_SECONDS = 0.3;

// G5, C6, E6, C6, G6. Phone speakers are weak below about 700 Hz.
const PHRASE_FREQUENCIES_HZ = [783.99, 1046.5, 1318.51, 1046.5, 1567.98];

// The inharmonic partial gives the strike its metallic sound.
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.55 },
  { frequencyRatio: 2, amplitude: 0.4, decaySeconds: 0.35 },
  { frequencyRatio: 3, amplitude: 0.15, decaySeconds: 0.2 },
  { frequencyRatio: 4.2, amplitude: 0.1, decaySeconds: 0.08 },
];

const NOTES = Array.from({ length: PHRASE_COUNT }).flatMap((_, phraseIndex) =>
  PHRASE_FREQUENCIES_HZ.map((frequencyHz, noteIndex) => ({
    frequencyHz,
    startSeconds: phraseIndex * PHRASE_SECONDS + noteIndex * NOTE_SPACING_SECONDS,
  })),
);

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

const getNoteSample = ({ frequencyHz, startSeconds }, seconds) => {
  const elapsedSeconds = seconds - startSeconds;
  if (elapsedSeconds < 0) {
    return 0;
  }
  const partialSamples = PARTIALS.map(({ frequencyRatio, amplitude, decaySeconds }) => {
    const phase = 2 * Math.PI * frequencyHz * frequencyRatio * elapsedSeconds;
    return amplitude * Math.exp(-elapsedSeconds / decaySeconds) * Math.sin(phase);
  });
  return Math.min(1, elapsedSeconds / ATTACK_SECONDS) * sumValues(partialSamples);
};

const synthesizeSamples = () => {
  const totalSeconds = PHRASE_COUNT * PHRASE_SECONDS;
  return Array.from({ length: totalSeconds * SAMPLE_RATE_HZ }, (_, sampleIndex) => {
    const seconds = sampleIndex / SAMPLE_RATE_HZ;
    const gain = Math.min(1, (totalSeconds - seconds) / FADE_OUT_SECONDS);
    return gain * sumValues(NOTES.map((note) => getNoteSample(note, seconds)));
  });
};

/** Returns `samples`, scaled to PEAK_AMPLITUDE, as a mono 16-bit PCM WAV file. */
const encodeWav = (samples) => {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataByteCount, 40);

  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  samples.forEach((sample, sampleIndex) => {
    const offset = HEADER_BYTE_COUNT + sampleIndex * BYTES_PER_SAMPLE;
    wav.writeInt16LE(Math.round((sample / peak) * PEAK_AMPLITUDE), offset);
  });
  return wav;
};

fs.writeFileSync(OUTPUT_PATH, encodeWav(synthesizeSamples()));
