import {expect, test} from 'vitest';
import {firstNameOf, initialsOf} from './names';

test.each([
  ['Ana Silva', 'Ana', 'AS'],
  ['Ana', 'Ana', 'A'],
  ['Dr. José-María de la Peña 🙂', 'José-María', 'JP'],
  ['Maya Okafor, PT, DPT', 'Maya', 'MO'],
  ['Silva, Ana', 'Ana', 'AS'],
  ['Mrs Smith', 'S.', 'S'],
  ['Ana\u00a0Silva', 'Ana', 'AS'],
  ['🙂', '🙂', ''],
])('%s has the first name %s and the initials %s', (name, first, initials) => {
  expect([firstNameOf(name), initialsOf(name)]).toEqual([first, initials]);
});
