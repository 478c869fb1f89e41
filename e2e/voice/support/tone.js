import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const SAMPLE_RATE = 48000;
const FREQUENCY = 440;
const AMPLITUDE = 0.3 * 2 ** 15;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;

export const TONE_PATH = path.resolve(__dirname, '../../../build/tone.wav');

/** Writes one second of a sine wave as mono 16-bit PCM. Chromium loops it as every page's microphone. */
export default function writeTone() {
    const dataBytes = SAMPLE_RATE * BYTES_PER_SAMPLE;
    const file = Buffer.alloc(HEADER_BYTES + dataBytes);
    file.write('RIFF', 0);
    file.writeUInt32LE(file.length - 8, 4);
    file.write('WAVEfmt ', 8);
    // The format chunk: size, encoding, channels, samples and bytes per second, bytes and bits per sample.
    file.writeUInt32LE(16, 16);
    file.writeUInt16LE(1, 20);
    file.writeUInt16LE(1, 22);
    file.writeUInt32LE(SAMPLE_RATE, 24);
    file.writeUInt32LE(dataBytes, 28);
    file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
    file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
    file.write('data', 36);
    file.writeUInt32LE(dataBytes, 40);
    for (let index = 0; index < SAMPLE_RATE; index++) {
        const sample = AMPLITUDE * Math.sin((2 * Math.PI * FREQUENCY * index) / SAMPLE_RATE);
        file.writeInt16LE(Math.round(sample), HEADER_BYTES + index * BYTES_PER_SAMPLE);
    }
    mkdirSync(path.dirname(TONE_PATH), { recursive: true });
    writeFileSync(TONE_PATH, file);
}
