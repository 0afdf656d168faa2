import { act, screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { advanceTime, pressControl } from '../../test/renderApp';
import { renderWithDeviceServices } from '../../test/renderWithDeviceServices';
import { createDeviceSpeech } from './speech';

jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  maxSpeechInputLength: 4000,
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const SPEAK = 'Ouvir um exemplo';
const STOP = 'Parar a voz';
const FAILURE_NOTICE = /^A voz do celular não funcionou/;

function createVoice(identifier, language, quality = 'Default') {
  return { identifier, name: identifier, language, quality };
}

// cspell:ignore afs jfb sfg
const ENGLISH_VOICE = createVoice('en-us-x-sfg-local', 'en-US');
const NETWORK_VOICE = createVoice('pt-br-x-afs-network', 'pt-BR', 'Enhanced');
/** The last voice of each list is the expected one. */
const VOICES = {
  android: [
    ENGLISH_VOICE,
    NETWORK_VOICE,
    createVoice('pt-pt-x-jfb-local', 'pt-PT'),
    createVoice('pt-BR-language', 'pt-BR'),
    createVoice('pt-br-x-afs-local', 'pt-BR'),
  ],
  ios: [
    createVoice('com.apple.voice.compact.en-US.Samantha', 'en-US'),
    createVoice('com.apple.voice.enhanced.pt-PT.Joana', 'pt-PT', 'Enhanced'),
    createVoice('com.apple.eloquence.pt-BR.Grandma', 'pt-BR'),
    createVoice('com.apple.voice.compact.pt-BR.Luciana', 'pt-BR'),
  ],
}[Platform.OS];

/** The native engines queue utterances, and `stop` reports each as stopped. */
let utterances;

function renderComfort() {
  return renderWithDeviceServices({ speech: createDeviceSpeech() }, { route: { name: 'Comfort' } });
}

beforeEach(() => {
  utterances = [];
  Speech.getAvailableVoicesAsync.mockResolvedValue(VOICES);
  Speech.speak.mockImplementation((text, options) => utterances.push({ text, ...options }));
  Speech.stop.mockImplementation(async () => {
    utterances.splice(0).forEach(({ onStopped }) => onStopped());
  });
});

it('speaks nothing before a tap', async () => {
  await renderComfort();

  await advanceTime(10_000);

  expect(utterances).toEqual([]);
});

it('speaks with the offline Brazilian voice, whatever the silent switch is set to', async () => {
  await renderComfort();

  await pressControl(SPEAK);

  expect(utterances).toMatchObject([
    { voice: VOICES.at(-1).identifier, language: 'pt', rate: 1, useApplicationAudioSession: false },
  ]);
});

it('speaks at the chosen rate', async () => {
  await renderComfort();
  await pressControl('Lenta', 'radio');

  await pressControl(SPEAK);

  expect(utterances).toMatchObject([{ rate: 0.75 }]);
});

it('shows a notice, and speaks nothing, when the only Portuguese voice needs the network', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([ENGLISH_VOICE, NETWORK_VOICE]);
  await renderComfort();

  await pressControl(SPEAK);

  expect(utterances).toEqual([]);
  expect(screen.getByText(/não tem uma voz em português/)).toBeOnTheScreen();
});

it.each([
  ['a tap', () => pressControl(STOP)],
  ['Back', () => pressControl('Voltar')],
  ['a screen above', () => pressControl(/CVV 188/)],
  ['the background', ({ lifecycle }) => act(() => lifecycle.setForeground(false))],
])('stops on %s', async (_name, interruptSpeech) => {
  const { services } = await renderComfort();
  await pressControl(SPEAK);

  await interruptSpeech(services);

  expect(utterances).toEqual([]);
});

it('never starts when it is stopped while the engine starts up', async () => {
  Speech.getAvailableVoicesAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 3000, VOICES)),
  );
  await renderComfort();
  await pressControl(SPEAK);

  await pressControl(STOP);
  await advanceTime(3000);

  expect(utterances).toEqual([]);
});

it('offers to speak again after the last word', async () => {
  await renderComfort();
  await pressControl(SPEAK);

  act(() => utterances.pop().onDone());

  expect(screen.getByRole('button', { name: SPEAK })).toBeOnTheScreen();
});

it('shows a notice when the engine fails', async () => {
  await renderComfort();
  await pressControl(SPEAK);

  act(() => utterances.pop().onError(new Error()));

  expect(screen.getByText(FAILURE_NOTICE)).toBeOnTheScreen();
});

it('shows a notice when the voice list times out', async () => {
  Speech.getAvailableVoicesAsync.mockReturnValue(new Promise(() => undefined));
  await renderComfort();

  await pressControl(SPEAK);
  await advanceTime(5000);

  expect(screen.getByText(FAILURE_NOTICE)).toBeOnTheScreen();
});

describe('the service', () => {
  async function speakText(speech, text) {
    const onEnd = jest.fn();
    const stopSpeech = speech.speakText({ text, rate: 1, onEnd });
    await jest.advanceTimersByTimeAsync(0);
    return { onEnd, stopSpeech };
  }

  beforeEach(() => jest.useFakeTimers());

  it('replaces an earlier request, whose stop function then has no effect', async () => {
    const speech = createDeviceSpeech();
    const first = await speakText(speech, 'Sim');

    await speakText(speech, 'Não');
    first.stopSpeech();

    expect(utterances).toMatchObject([{ text: 'Não' }]);
    expect(first.onEnd.mock.calls).toEqual([[null]]);
  });

  it("reports a text beyond the engine's limit as failed", async () => {
    const { onEnd } = await speakText(createDeviceSpeech(), 'a'.repeat(4001));

    expect(onEnd.mock.calls).toEqual([['failed']]);
  });
});
