import fs, {type FileHandle} from 'node:fs/promises';
import {Refusal} from '../platform/errors';

/** MP4 and QuickTime files are trees of boxes, each led by its size and type. */
interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

const MAX_BOXES = 10_000;
/** The index is read whole. An hour of video needs about 2 MB. */
const MAX_INDEX_BYTES = 16 * 1024 * 1024;
/** Where cameras put the place, the device and the author. */
const METADATA_BOXES = ['udta', 'meta', 'uuid'];
const ZEROS = Buffer.alloc(64 * 1024);

function unreadable(): never {
  throw new Refusal(
    'unsupported_media',
    'This file is not a whole MP4 or QuickTime video',
  );
}

export function startsLikeVideo(head: Buffer): boolean {
  return head.toString('latin1', 4, 8) === 'ftyp';
}

async function boxesIn(
  file: FileHandle,
  from: number,
  to: number,
  allowance: {boxes: number},
): Promise<Box[]> {
  const boxes: Box[] = [];
  const header = Buffer.alloc(16);
  for (let start = from; start + 8 <= to;) {
    await file.read(header, 0, header.length, start);
    const size = header.readUInt32BE(0);
    const isLong = size === 1;
    const contentStart = start + (isLong ? 16 : 8);
    const end =
      start + (isLong ? Number(header.readBigUInt64BE(8)) : size || to - start);
    if (end < contentStart || end > to || allowance.boxes-- === 0) unreadable();
    boxes.push({
      type: header.toString('latin1', 4, 8),
      start,
      contentStart,
      end,
    });
    start = end;
  }
  return boxes;
}

/** A box becomes padding of the same size, so no offset in the file moves. */
async function blank(file: FileHandle, box: Box): Promise<void> {
  await file.write('free', box.start + 4);
  for (let at = box.contentStart; at < box.end; at += ZEROS.length) {
    await file.write(ZEROS, 0, Math.min(ZEROS.length, box.end - at), at);
  }
}

async function removeMetadata(file: FileHandle): Promise<void> {
  const allowance = {boxes: MAX_BOXES};
  const inside = (box: Box): Promise<Box[]> =>
    boxesIn(file, box.contentStart, box.end, allowance);
  const top = await boxesIn(file, 0, (await file.stat()).size, allowance);
  const [index, secondIndex] = top.filter(box => box.type === 'moov');
  if (!index || secondIndex || index.end - index.start > MAX_INDEX_BYTES)
    unreadable();
  if (!top.some(box => box.type === 'mdat')) unreadable();
  const ofMovie = await inside(index);
  const boxes = [...top, ...ofMovie];
  for (const box of ofMovie) {
    if (box.type === 'trak') boxes.push(...(await inside(box)));
  }
  for (const box of boxes) {
    if (METADATA_BOXES.includes(box.type)) await blank(file, box);
  }
}

async function contentTypeOf(path: string): Promise<string> {
  // Loaded on first use, since it is large and most servers see few videos.
  const {FilePathSource, Input, MP4, QTFF} = await import('mediabunny');
  const input = new Input({
    source: new FilePathSource(path),
    formats: [MP4, QTFF],
  });
  try {
    const [track] = await input.getVideoTracks();
    if (!(await track?.getCodec())) unreadable();
    return (await input.getFormat()).mimeType;
  } finally {
    input.dispose();
  }
}

/** Checks a video and removes its metadata in place. Returns its content type. */
export async function cleanVideo(path: string): Promise<string> {
  const file = await fs.open(path, 'r+');
  try {
    await removeMetadata(file);
    await file.sync();
  } finally {
    await file.close();
  }
  return contentTypeOf(path).catch(unreadable);
}
