import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { impactAsync } from 'expo-haptics';
import { Root } from '@/app/root';
import * as grouping from '@/domain/verbs/grouping';
import { useSession } from '@/store/session';
import { catalog } from '../support/catalog';

const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function press(...targets) {
  for (const target of targets) {
    fireEvent.press(typeof target === 'string' ? screen.getByTestId(target) : target);
    await wait(600);
    await wait(400);
  }
}

async function openApp() {
  render(<Root />);
  await wait(1000);
}

async function answer(outcome) {
  const verb = catalog.verb(useSession.getState().session.card.verbId);
  const isRight = (option) => within(option).queryByText(verb.meaningBn) !== null;
  await press(screen.getAllByTestId('option').find((option) => isRight(option) === (outcome === 'correct')));
  return verb;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
  await openApp();
});

it('runs a session from the setup sheet to the summary', async () => {
  await press('open-setup', 'baabs-none', 'baab-ifillal', 'setup-start');
  expect(screen.getByTestId('remaining')).toHaveTextContent('Remaining: 4 of 4');
  const missed = await answer('wrong');
  expect(within(screen.getByTestId('answer')).getByText(missed.nahi)).toBeVisible();
  await press('next');
  for (let card = 0; card < 3; card++) await answer('correct');
  await press('exit', 'confirm');
  expect(screen.getByTestId('accuracy')).toHaveTextContent('75%');
  await press('home', 'count-mistakes');
  expect(within(screen.getByTestId('verb-row')).getByText(missed.meaningBn)).toBeVisible();
});

it('gives a light haptic for a correct answer only, and none when switched off', async () => {
  await press('start');
  await answer('wrong');
  await press('next');
  await answer('correct');
  await press('exit', 'keep', 'tab-settings', 'haptics', 'tab-home', 'resume');
  await answer('correct');
  expect(useSession.getState().session.results).toBe('wcc');
  expect(impactAsync.mock.calls).toEqual([['light']]);
});

it('finds, copies and stars a verb, and keeps the star for the next launch', async () => {
  await press('tab-search');
  fireEvent.changeText(screen.getByTestId('search-input'), 'استغفر');
  await press(screen.getByText('اِسْتَغْفَرَ'), 'copy', 'star');
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining('يَسْتَغْفِرُ'));
  screen.unmount();
  await openApp();
  await press('tab-favorites');
  expect(screen.getByText('اِسْتَغْفَرَ')).toBeVisible();
});

it('practises a lesson in Bengali', async () => {
  await press('language-switch', 'book-esho', 'lesson-esho-2.1.1');
  expect(screen.getByTestId('remaining')).toHaveTextContent('বাকি: ৮ / ৮');
});

it('leads from a crashed screen back to Home, with progress intact', async () => {
  await press('start');
  await answer('wrong');
  await press('exit', 'keep', 'tab-browse');
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(grouping, 'inMeaningOrder').mockImplementation(() => {
      throw new Error('A fault in a screen');
    }),
  ];
  await press('group-meaning');
  spies.forEach((spy) => spy.mockRestore());
  expect(screen.getByText('Something went wrong. Your progress is safe.')).toBeVisible();
  await press('home');
  expect(screen.getByTestId('count-mistakes')).toHaveTextContent('1');
  expect(screen.getByTestId('resume')).toBeVisible();
});
