import sharp from 'sharp';

export const plainImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** `POST /media` with those bytes, or with a small JPEG. */
export async function upload(member, bytes?: Buffer) {
  const form = new FormData();
  form.append('file', new Blob([bytes ?? (await plainImage().jpeg().toBuffer())]), 'photo.jpg');
  return member.post('/media', form);
}

export const uploadedKey = async member => (await upload(member)).body.objectKey;
