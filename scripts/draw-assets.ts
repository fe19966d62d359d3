// Makes the icons, the splash mark and the rest beep, and puts them where each platform looks.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { APP } from './lib/paths';

const GROUND = '#151718';
const MINT = '#8DC28A';
const ANDROID = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/CoachFit/Images.xcassets';

const mark = await readFile(join(APP, 'assets/mark.svg'), 'utf8');
const [, outline] = /\sd="([^"]+)"/.exec(mark) ?? [];

async function save(path: string, content: string | Buffer) {
  await mkdir(dirname(join(APP, path)), { recursive: true });
  await writeFile(join(APP, path), content);
}

function drawMark(pixels: number) {
  return sharp(Buffer.from(mark), { density: 720 }).resize(pixels, pixels);
}

function androidVector(sizeDp: number, scale: number, colour: string): string {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${sizeDp}dp" android:height="${sizeDp}dp"
  android:viewportWidth="108" android:viewportHeight="108">
  <group android:pivotX="54" android:pivotY="54" android:scaleX="${scale}" android:scaleY="${scale}">
    <path android:pathData="${outline}" android:strokeColor="${colour}"
      android:strokeWidth="11" android:strokeLineCap="round" android:strokeLineJoin="round"/>
  </group>
</vector>
`;
}

/** Two short rising notes, as 16-bit mono PCM. */
function restBeep(): Buffer {
  const rate = 22_050;
  const noteLength = Math.round(rate * 0.2);
  const notes = [880, 1175];
  const wav = Buffer.alloc(44 + notes.length * noteLength * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(rate, 24);
  wav.writeUInt32LE(rate * 2, 28);
  wav.writeUInt16LE(2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - 44, 40);
  notes.forEach((hertz, note) => {
    for (let sample = 0; sample < noteLength; sample++) {
      // Fading in and out keeps the note from clicking.
      const loudness = Math.min(1, sample / 200) * (1 - sample / noteLength);
      const wave = Math.sin((2 * Math.PI * hertz * sample) / rate);
      wav.writeInt16LE(Math.round(24_000 * loudness * wave), 44 + (note * noteLength + sample) * 2);
    }
  });
  return wav;
}

// The App Store refuses an icon with an alpha channel.
const appIcon = drawMark(824)
  .flatten({ background: GROUND })
  .extend({ top: 100, bottom: 100, left: 100, right: 100, background: GROUND });
await save(
  `${IOS_IMAGES}/AppIcon.appiconset/AppIcon.png`,
  await appIcon.removeAlpha().png().toBuffer(),
);
await save(
  `${IOS_IMAGES}/SplashScreen.imageset/SplashScreen.png`,
  await drawMark(360).png().toBuffer(),
);
// At this scale the mark stays inside the circle that no launcher mask cuts.
await save(`${ANDROID}/drawable/ic_launcher_foreground.xml`, androidVector(108, 0.56, MINT));
await save(`${ANDROID}/drawable/ic_notification.xml`, androidVector(24, 1.2, '#FFFFFF'));
for (const folder of ['public', `${ANDROID}/raw`, 'ios/CoachFit']) {
  await save(`${folder}/rest_over.wav`, restBeep());
}
