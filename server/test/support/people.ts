import {randomUUID} from 'node:crypto';
import {Client} from './client';

export const PASSWORD = 'correct horse battery';

export const SURVEY = {
  bodyArea: 'knee',
  onsetDate: '2026-12-20',
  pain: 6,
  description: 'Twisted it on the stairs.',
};

export const hours = (weekdays: number[], startTime: string, endTime: string) =>
  weekdays.map(weekday => ({weekday, startTime, endTime}));

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const PROFILE = {
  specialty: 'physiotherapist',
  bio: 'Knees and shoulders.',
  modes: ['in_person', 'online'],
  timeZone: 'Europe/London',
  city: 'Leeds',
  address: '12 Park Row, Leeds',
};

export const SERVICE = {
  name: 'Follow-up visit',
  mode: 'in_person',
  durationMin: 60,
  priceMinor: 4800,
  currency: 'GBP',
};

export class Person extends Client {
  email = `${randomUUID()}@example.test`;

  async register(role: string, displayName: string) {
    const body = {email: this.email, password: PASSWORD, role, displayName};
    this.session = await this.ok('register', {body});
    return this;
  }

  /** A further session, such as one for a browser. */
  signIn() {
    return this.ok('login', {body: {email: this.email, password: PASSWORD}});
  }

  /** The events in the inbox, oldest first. */
  async news(): Promise<string[]> {
    const {items} = await this.ok('listNotifications', {query: {limit: 200}});
    return items
      .filter(({kind}) => kind !== 'account')
      .map(({event}) => event)
      .reverse();
  }

  /** The whole response. */
  bookCourse(specialist, starts: string[], extra = {}) {
    const body = {
      clientId: randomUUID(),
      serviceId: specialist.service.id,
      starts,
      survey: SURVEY,
    };
    return this.call('bookCourse', {body: {...body, ...extra}});
  }

  appointment({id}) {
    return this.ok('getAppointment', {params: {id}});
  }

  /** The whole response, since tests look at refusals too. */
  change({id}, body) {
    return this.call('changeAppointment', {params: {id}, body});
  }

  async slots(specialist, query = {}): Promise<string[]> {
    const {slots} = await this.ok('getSlots', {
      params: {id: specialist.id},
      query: {serviceId: specialist.service.id, ...query},
    });
    return slots;
  }
}

export class Specialist extends Person {
  /** The first service. */
  service;

  addRecord(details = {}) {
    return this.ok('createRecord', {
      body: {displayName: 'Doris Pratt', ...details},
    });
  }

  /** The whole response to a booking in the specialist's own diary. */
  enter(patient, start: string, extra = {}) {
    const body = {
      clientId: randomUUID(),
      serviceId: this.service.id,
      patientId: patient.id,
      start,
    };
    return this.call('book', {body: {...body, ...extra}});
  }

  addService(details = {}) {
    return this.ok('createService', {body: {...SERVICE, ...details}});
  }
}

export class Patient extends Person {
  addDependant(details = {}) {
    return this.ok('addDependant', {
      body: {displayName: 'Noah Silva', birthYear: 2019, ...details},
    });
  }
  tryToBook(specialist, start: string, extra = {}) {
    const serviceId = specialist.service.id;
    const body = {clientId: randomUUID(), serviceId, start, survey: SURVEY};
    return this.call('book', {body: {...body, ...extra}});
  }

  async book(specialist, start: string, extra = {}) {
    const {status, body} = await this.tryToBook(specialist, start, extra);
    if (status !== 201) throw new Error(`Not booked: ${JSON.stringify(body)}`);
    return body;
  }

  pay({id}, paymentToken = 'test_ok', clientId = randomUUID()) {
    return this.call('pay', {params: {id}, body: {clientId, paymentToken}});
  }

  async bookAndPay(specialist, start: string, extra = {}) {
    const {status, body} = await this.pay(
      await this.book(specialist, start, extra),
    );
    if (status !== 200) throw new Error(`Not paid: ${JSON.stringify(body)}`);
    return body;
  }
}

/** Sets people up through the API, as they would themselves. */
export class People {
  constructor(
    private readonly url: string,
    private readonly makeAdmin: () => Promise<Client>,
    private readonly query?: (text: string) => Promise<unknown>,
  ) {}

  private adminClient?: Promise<Client>;

  admin() {
    return (this.adminClient ??= this.makeAdmin());
  }

  /** Empties the new inbox and, in place of the mailed code, confirms the address. */
  private settle({id}, confirmed: boolean) {
    return this.query?.(`
      with mail as (delete from access_mail where user_id = '${id}' and ${confirmed}),
        codes as (delete from email_codes where user_id = '${id}' and ${confirmed}),
        news as (delete from notifications where user_id = '${id}')
      update users set email_verified_at = created_at where id = '${id}' and ${confirmed}`);
  }

  async patient({name = 'Ana Silva', confirmed = true, ...details} = {}) {
    const patient = await new Patient(this.url).register('patient', name);
    await patient.ok('updateMe', {body: {birthYear: 1980, ...details}});
    await this.settle(patient, confirmed);
    return patient;
  }

  /** By default bookable in Leeds, every day 09:00 to 17:00, £48 an hour. */
  async specialist({
    name = 'Maya Okafor',
    profile = {},
    service = {} as object | null,
    rules = hours(EVERY_DAY, '09:00', '17:00'),
    verified = true,
    subscribed = true,
    confirmed = true,
  } = {}) {
    const specialist = await new Specialist(this.url).register(
      'specialist',
      name,
    );
    await specialist.ok('putMyProfile', {body: {...PROFILE, ...profile}});
    if (service) specialist.service = await specialist.addService(service);
    await specialist.ok('putAvailability', {body: {rules}});
    if (subscribed)
      await specialist.ok('subscribe', {body: {receipt: 'local'}});
    if (verified) await this.judge(specialist, {status: 'verified'});
    await this.settle(specialist, confirmed);
    return specialist;
  }

  async judge({id}, body) {
    return (await this.admin()).ok('judgeSpecialist', {params: {id}, body});
  }
}
