import {currencyDigits} from '@physio/contract';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {discardPhoto} from '@/lib/photos/store';
import {filesOf, withFields} from './items';
import type {OutboxItem} from './types';

// One row an item, so that two browser tabs never overwrite each other's writes.
const rows = createAsyncStorage('outbox');

/** Raise it when an item changes shape, and convert the older ones in `itemIn`. */
const FORMAT = 2;

/** Format 1 counted a price in this device's own decimal places, which for some currencies are not ISO 4217's. */
function fromFormat1(item: OutboxItem): OutboxItem {
  if (item.name !== 'createService' && item.name !== 'updateService')
    return item;
  const {priceMinor, currency} = item.request.body ?? {};
  if (!priceMinor || !currency) return item;
  const {maximumFractionDigits: digits = 2} = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
  }).resolvedOptions();
  return withFields(item, {
    priceMinor: Math.round(
      priceMinor * 10 ** (currencyDigits(currency) - digits),
    ),
  });
}

/** Undefined for a row that this version of the app cannot read. */
function itemIn(text: string | null): OutboxItem | undefined {
  try {
    const row = JSON.parse(text ?? '') as {format: unknown; item: OutboxItem};
    if (row.format === 1) return fromFormat1(row.item);
    return row.format === FORMAT ? row.item : undefined;
  } catch {
    return undefined;
  }
}

function keyOf(userId: string, item: OutboxItem): string {
  return `${userId}/${item.clientId}`;
}

async function removeRow(key: string, item: OutboxItem): Promise<void> {
  await rows.removeItem(key);
  await Promise.allSettled(filesOf(item).map(uri => discardPhoto(uri)));
}

export function saveItem(userId: string, item: OutboxItem): Promise<void> {
  return rows.setItem(
    keyOf(userId, item),
    JSON.stringify({format: FORMAT, item}),
  );
}

export function removeItem(userId: string, item: OutboxItem): Promise<void> {
  return removeRow(keyOf(userId, item), item);
}

/**
 * Returns one user's items in order, and erases everyone else's. A row of an
 * unknown format waits for a version that reads it, until sign-out.
 */
export async function keepOnly(userId: string | null): Promise<OutboxItem[]> {
  const kept: OutboxItem[] = [];
  const stored = await rows.getMany(await rows.getAllKeys());
  for (const [key, text] of Object.entries(stored)) {
    const item = itemIn(text);
    if (!item) {
      if (userId === null) await rows.removeItem(key);
    } else if (userId !== null && key === keyOf(userId, item)) kept.push(item);
    else await removeRow(key, item);
  }
  return kept.sort((a, b) => a.position - b.position);
}

/** One user's items in order. Unlike `keepOnly`, it erases nothing. */
export async function readItems(userId: string): Promise<OutboxItem[]> {
  const keys = await rows.getAllKeys();
  const stored = await rows.getMany(
    keys.filter(key => key.startsWith(`${userId}/`)),
  );
  return Object.values(stored)
    .flatMap(text => itemIn(text) ?? [])
    .sort((a, b) => a.position - b.position);
}
