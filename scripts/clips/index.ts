// Draws assets/clips: `npx tsx scripts/clips/index.ts [slug…]`. It needs ffmpeg.
import {execFileSync} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import sharp, {type Sharp} from 'sharp';
import {BUILT_IN_EXERCISES} from '../../server/src/workouts/catalogue';
import {HEIGHT, momentAt, WIDTH, type Movement} from './movement';
import * as facing from './movements/facing';
import * as hands from './movements/hands';
import * as onMat from './movements/onMat';
import * as upright from './movements/upright';
import {room} from './props';

type Slug = (typeof BUILT_IN_EXERCISES)[number]['slug'];

const MOVEMENTS: Record<Slug, Movement> = {
  'chin-tuck': upright.chinTuck,
  'neck-side-bend': facing.neckSideBend,
  'pendulum-swing': upright.pendulumSwing,
  'side-arm-raise': facing.sideArmRaise,
  'elbow-bend': upright.elbowBend,
  'lying-elbow-extension': onMat.lyingElbowExtension,
  'wrist-bend': hands.wristBend,
  'fist-and-open': hands.fistAndOpen,
  'cat-cow': onMat.catCow,
  'wall-angel': facing.wallAngel,
  'knee-to-chest': onMat.kneeToChest,
  'bird-dog': onMat.birdDog,
  bridge: onMat.bridge,
  'side-leg-raise': facing.sideLegRaise,
  'seated-knee-extension': upright.seatedKneeExtension,
  'mini-squat': upright.miniSquat,
  'ankle-pump': onMat.anklePump,
  'heel-raise': upright.heelRaise,
};
const FPS = 24;
/** Far enough into the loop to show which movement it is. */
const POSTER_PHASE = 0.34;
const ENCODING = [
  `-loglevel error -y -f rawvideo -pix_fmt rgb24 -s ${WIDTH}x${HEIGHT} -r ${FPS} -i -`,
  '-vf scale=out_color_matrix=bt709 -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
  '-c:v libx264 -profile:v main -preset slow -tune animation -crf 25 -threads 1',
  '-pix_fmt yuv420p -movflags +faststart -fflags +bitexact',
].flatMap(line => line.split(' '));

function frame({view = [0, 0, WIDTH], draw}: Movement, phase: number): Sharp {
  const viewBox = [...view, (view[2] * HEIGHT) / WIDTH].join(' ');
  const shapes = room() + draw(momentAt(phase)).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="${viewBox}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}

function assetPath(name: string): string {
  return fileURLToPath(new URL(`../../assets/clips/${name}`, import.meta.url));
}

async function drawClip(slug: string, movement: Movement): Promise<void> {
  const count = movement.seconds * FPS;
  const frames: Buffer[] = [];
  for (let index = 0; index < count; index++)
    frames.push(
      await frame(movement, index / count)
        .raw()
        .toBuffer(),
    );
  execFileSync('ffmpeg', [...ENCODING, assetPath(`${slug}.mp4`)], {
    input: Buffer.concat(frames),
  });
  await frame(movement, POSTER_PHASE)
    .jpeg({quality: 80, mozjpeg: true})
    .toFile(assetPath(`${slug}.jpg`));
}

const asked = process.argv.slice(2);
const unknown = asked.find(slug => !(slug in MOVEMENTS));
if (unknown) throw new Error(`No exercise is called ${unknown}`);
for (const [slug, movement] of Object.entries(MOVEMENTS))
  if (asked.length === 0 || asked.includes(slug))
    await drawClip(slug, movement);
