import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { SECOND_MS } from '@/core/time';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getRadio(name) {
  return screen.getByRole('radio', { name });
}

/** Runs `action`, then the promises and immediate timeouts that it starts. */
export async function runAndFlush(action) {
  await act(async () => void action());
  await advanceTime(0);
}

export async function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  await runAndFlush(() => fireEvent.press(control));
}

export async function pressButton(name) {
  await pressControl('button', name);
}

export async function openTab(name) {
  await pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

export async function chooseRadio(name) {
  await pressControl('radio', name);
}

export async function typeText(label, text) {
  const input = screen.getByLabelText(label);
  await runAndFlush(() => fireEvent.changeText(input, text));
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the clock without running any timeout, as when the process is suspended. */
export function moveClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

/** Moves the clock by `durationMs` and runs only the last second's timeouts. */
export async function skipTime(durationMs) {
  moveClock(durationMs - SECOND_MS);
  await advanceTime(SECOND_MS);
}

export async function setInBackground(services, isInBackground) {
  await runAndFlush(() => services.appLifecycle.setInBackground(isInBackground));
}

export function failStorageCalls(services, methodName) {
  return jest.spyOn(services.storage, methodName).mockRejectedValue(new Error('Storage failure'));
}
