// Writes every icon of the app from one drawing on a 64-unit square.
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import mark from '../src/assets/mark.json' with {type: 'json'};

const {sea: SEA, head: HEAD, body: BODY} = mark;
const LAUNCHER_PX = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};
const RES = 'android/app/src/main/res';
const ANDROID = 'xmlns:android="http://schemas.android.com/apk/res/android"';

function write(file, content) {
  const target = path.join(import.meta.dirname, '..', file);
  mkdirSync(path.dirname(target), {recursive: true});
  writeFileSync(target, content);
}

const svg =
  radius => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <linearGradient id="sea" x2="1" y2="1">
    <stop stop-color="${SEA[0]}"/>
    <stop offset="1" stop-color="${SEA[1]}"/>
  </linearGradient>
  <rect width="64" height="64" rx="${radius}" fill="url(#sea)"/>
  <path d="${HEAD}" fill="#fff"/>
  <path d="${BODY}" fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
</svg>
`;

const raster = (radius, px) =>
  sharp(Buffer.from(svg(radius)), {density: (72 * px) / 64}).resize(px);

/** The white figure, centred in a square of `units`. */
const figure = (dp, units) => `<vector ${ANDROID}
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${units}" android:viewportHeight="${units}">
    <group android:translateX="${(units - 64) / 2}" android:translateY="${(units - 64) / 2}">
        <path android:pathData="${HEAD}" android:fillColor="#FFFFFF" />
        <path android:pathData="${BODY}" android:strokeColor="#FFFFFF" android:strokeWidth="5" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
`;

write('web/public/favicon.svg', svg(14));
// iOS rounds the corners itself, and the App Store refuses an alpha channel.
write(
  'ios/PhysioBooking/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  await raster(0, 1024).removeAlpha().png().toBuffer(),
);
for (const [density, px] of Object.entries(LAUNCHER_PX)) {
  const png = await raster(14, px).png().toBuffer();
  write(`${RES}/mipmap-${density}/ic_launcher.png`, png);
}
// Launchers show only the middle two thirds of an adaptive icon.
write(`${RES}/drawable/ic_launcher_foreground.xml`, figure(108, 96));
write(`${RES}/drawable/ic_notification.xml`, figure(24, 48));
write(
  `${RES}/drawable/ic_launcher_background.xml`,
  `<shape ${ANDROID}>
    <gradient android:angle="315" android:startColor="${SEA[0]}" android:endColor="${SEA[1]}" />
</shape>
`,
);
