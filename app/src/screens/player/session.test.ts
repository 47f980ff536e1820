import {advance, isDone, startSession, type Step} from './session';

const REPS = {sets: 2, holdSec: null, restSec: 30};
const HOLD = {sets: 1, holdSec: 20, restSec: 10};
const finishSet: Step = {type: 'finishSet', now: 0};
const play = (items, ...steps: Step[]) =>
  steps.reduce(advance, startSession(items));

it('rests after every set but the last of the workout', () => {
  expect(play([REPS], finishSet)).toMatchObject({
    index: 0,
    timer: {kind: 'rest', endsAt: 30_000},
  });
  expect(play([REPS], finishSet, finishSet)).toMatchObject({
    index: 1,
    timer: undefined,
  });
});

it('dates a rest from the end of its hold, however late that is noticed', () => {
  const after = (now: number) =>
    play([HOLD, REPS], {type: 'startHold', now: 0}, {type: 'tick', now});
  expect(after(19_999).timer?.kind).toBe('hold');
  expect(after(26_000).timer).toMatchObject({kind: 'rest', endsAt: 30_000});
  expect(after(600_000)).toMatchObject({setsDone: [1, 0], timer: undefined});
});

it.each<Step>([{type: 'stopTimer'}, {type: 'goTo', index: 1}])(
  'does not count a hold that is cut short by $type',
  step => {
    const session = play([HOLD, REPS], {type: 'startHold', now: 0}, step, {
      type: 'tick',
      now: 60_000,
    });
    expect(session.setsDone).toEqual([0, 0]);
  },
);

it('keeps the sets of a skipped exercise, and counts it once they are all done', () => {
  const skipped = play(
    [REPS, REPS],
    finishSet,
    {type: 'goTo', index: 1},
    finishSet,
    finishSet,
  );
  expect([isDone(skipped, 0), isDone(skipped, 1)]).toEqual([false, true]);

  const back = advance(skipped, {type: 'goTo', index: 0});
  expect(advance(back, finishSet)).toMatchObject({index: 2, setsDone: [2, 2]});
});
