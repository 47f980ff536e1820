import {Client} from './client';

/** What a person's closed app calls with: a news ticket and no session. */
export async function newsReaderOf(person) {
  const {ticket} = await person.ok('createNewsTicket', {body: {}});
  return Object.assign(new Client(person.url), {
    session: {accessToken: ticket},
  });
}
