import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { PermissionDeniedError } from '../../src/adapters/errors';
import { buildPickedFile } from './pickers';

const PROGRESS_INTERVAL_MS = 100;
const TONE_GAINS = Float32Array.from(
  { length: 1500 },
  (_, index) => Math.abs(Math.sin(index * 2)) / 4,
);
const TONE_SECONDS = 310;

function createTone(context) {
  const oscillator = new OscillatorNode(context);
  const gain = new GainNode(context);
  gain.gain.setValueCurveAtTime(TONE_GAINS, 0, TONE_SECONDS);
  oscillator.start();
  return oscillator.connect(gain);
}

/** The microphone, or a tone on a machine or an insecure origin that has none. */
async function openInput(context) {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  if (state === 'denied' && window.isSecureContext) throw new PermissionDeniedError('microphone');
  const stream = await navigator.mediaDevices?.getUserMedia({ audio: true }).catch(() => null);
  return stream ? context.createMediaStreamSource(stream) : createTone(context);
}

async function startRecording(context, onProgress) {
  const input = await openInput(context);
  const analyser = new AnalyserNode(context);
  const { stream } = input.connect(analyser).connect(context.createMediaStreamDestination());
  const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm' });
  const samples = new Float32Array(analyser.fftSize);
  const startedAt = Date.now();
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const level = Math.min(3 * Math.max(...samples), 1);
    onProgress({ seconds: (Date.now() - startedAt) / 1000, level });
  }, PROGRESS_INTERVAL_MS);
  const file = new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) =>
      resolve(buildPickedFile(new File([data], 'voice.webm', { type: 'audio/webm' })));
  });
  recorder.start();
  return function stopRecording() {
    clearInterval(timer);
    recorder.stop();
    input.mediaStream?.getTracks().forEach((track) => track.stop());
    return file;
  };
}

export function BrowserAudioRecorder({ ref, onProgress, onError }) {
  const stopRef = useRef(null);
  const reportProgress = useEffectEvent(onProgress);
  const reportError = useEffectEvent(onError);
  useImperativeHandle(ref, () => ({ stop: () => stopRef.current() }));

  useEffect(() => {
    const context = new AudioContext();
    const started = startRecording(context, (progress) => reportProgress(progress)).then(
      (stopRecording) => (stopRef.current = stopRecording),
      (error) => void reportError(error),
    );
    return () =>
      void started.then((stopRecording) => stopRecording?.()).then(() => context.close());
  }, []);

  return null;
}
