import fs from 'node:fs/promises';
import path from 'node:path';
import {expect, type Page} from '@playwright/test';
import {mailDir} from '../../server/src/platform/mail';
import type {World} from '../../server/test/support/world';
import {button, field} from './controls';

/** Asks for a link on Welcome, and takes it from the demo's mail folder. */
export async function mailedLink(page: Page, world: World, email: string) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'E-mail me a sign-in link').click();
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await world.runDueWork();
  const folder = mailDir(world.ctx.config);
  const mails = await Promise.all(
    (await fs.readdir(folder)).map(name =>
      fs.readFile(path.join(folder, name), 'utf8'),
    ),
  );
  const links = mails.filter(
    mail => mail.includes(email) && mail.includes('#token='),
  );
  return /http\S+/.exec(links.at(-1))[0];
}
