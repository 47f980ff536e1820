/** `h264` plays everywhere. `other` is a video in another codec, such as an iPhone's HEVC. */
export type VideoFormat = 'h264' | 'other' | 'unreadable';

/** Gives some bytes of a file, each as one character. */
export type ReadBytes = (position: number, length: number) => Promise<string>;

/** MP4 and QuickTime files are trees of boxes, each led by its size and type. */
interface Box {
  type: string;
  start: number;
  end: number;
}

const H264 = ['avc1', 'avc3'];
/** Each box costs a call into the system, and the ones that matter come early. */
const MOST_BOXES = 100;

function numberIn(bytes: string): number {
  return [...bytes].reduce((sum, byte) => sum * 256 + byte.charCodeAt(0), 0);
}

async function boxesIn(read: ReadBytes, {start, end}: Box): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let at = start; at + 8 <= end && boxes.length < MOST_BOXES;) {
    const header = await read(at, Math.min(16, end - at));
    const declared = numberIn(header.slice(0, 4));
    // A size of 1 means that a longer one follows, and 0 that the box runs to the end.
    const isLong = declared === 1;
    const size = isLong ? numberIn(header.slice(8)) : declared || end - at;
    if (size < 8 || at + size > end) return [];
    const type = header.slice(4, 8);
    boxes.push({type, start: at + (isLong ? 16 : 8), end: at + size});
    at += size;
  }
  return boxes;
}

async function find(
  read: ReadBytes,
  parent: Box,
  [type, ...deeper]: string[],
): Promise<Box[]> {
  if (type === undefined) return [parent];
  const found: Box[] = [];
  for (const box of await boxesIn(read, parent))
    if (box.type === type) found.push(...(await find(read, box, deeper)));
  return found;
}

/** Reads a few headers, however large the file is. */
export async function formatOf(
  read: ReadBytes,
  bytes: number,
): Promise<VideoFormat> {
  const file = {type: '', start: 0, end: bytes};
  for (const track of await find(read, file, ['moov', 'trak', 'mdia'])) {
    const [handler] = await find(read, track, ['hdlr']);
    const [samples] = await find(read, track, ['minf', 'stbl', 'stsd']);
    if (!handler || !samples) continue;
    if ((await read(handler.start + 8, 4)) !== 'vide') continue;
    return H264.includes(await read(samples.start + 12, 4)) ? 'h264' : 'other';
  }
  return 'unreadable';
}
