// A decoder that `audio.js` runs. It writes a clip as AAC in MP4, and says whether it could.
import { readFile, writeFile } from 'node:fs/promises';
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import * as media from 'mediabunny';
import { OpusDecoder } from 'opus-decoder';
import { answerJobs } from './decoder.js';

const OPUS_RATE = 48_000;
// As the phones record.
const SPEECH = { codec: 'aac', numberOfChannels: 1, sampleRate: OPUS_RATE, bitrate: 64_000 };

// Node has no WebCodecs.
class OpusToMono extends media.CustomAudioDecoder {
  static supports = (codec, { numberOfChannels }) => codec === 'opus' && numberOfChannels <= 2;

  opus = new OpusDecoder({ channels: 1 });
  samplesSoFar = 0;

  init() {
    return this.opus.ready;
  }

  decode({ data }) {
    const [samples] = this.opus.decodeFrame(data).channelData;
    if (!samples?.length) return;
    const shape = { format: 'f32', numberOfChannels: 1, sampleRate: OPUS_RATE };
    // A recorder's own times jitter, and each gap that they left would be heard as a click.
    const timestamp = this.samplesSoFar / OPUS_RATE;
    this.samplesSoFar += samples.length;
    this.onSample(new media.AudioSample({ ...shape, data: samples, timestamp }));
  }

  // Each packet is decoded as it comes, so none is held back.
  flush() {}

  close() {
    this.opus.free();
  }
}

async function convert(bytes) {
  const input = new media.Input({ source: new media.BufferSource(bytes), formats: media.ALL_FORMATS });
  const format = new media.Mp4OutputFormat({ fastStart: 'in-memory' });
  const output = new media.Output({ format, target: new media.BufferTarget() });
  // Every platform plays these two, so they only change their container.
  const audio = async (track) => (['aac', 'mp3'].includes(await track.getCodec()) ? {} : SPEECH);
  await (await media.Conversion.init({ input, output, audio, showWarnings: false })).execute();
  return Buffer.from(output.target.buffer);
}

media.Logging.level = media.LogLevel.Silent;
media.registerDecoder(OpusToMono);
registerAacEncoder();
const undecodable = () => null;
answerJobs(async ([from, to]) => {
  const converted = await convert(await readFile(from)).catch(undecodable);
  if (converted) await writeFile(to, converted, { mode: 0o600 });
  return Boolean(converted);
});
