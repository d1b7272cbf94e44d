import { millisecondsInDay } from 'date-fns/constants';
import { existsSync, readdirSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import sharp from 'sharp';
import { expect, it, onTestFinished, vi } from 'vitest';

import { INPUT_LIMITS } from '@contract/input-limits';

import { deleted, newRecord, newUnit, testBackend } from '../../test/support/backend';
import { twoTone } from '../../test/support/pictures';
import { housekeep } from '../housekeeping';

const backend = await testBackend();
const { call, push, signIn } = backend;
const JPEG = await twoTone().toBuffer();

function newPhoto(id, parentType = 'documentation', parentId = 'u') {
  return newRecord('photo', id, { parentType, parentId, takenAt: '2026-05-01T12:00:00.000Z' });
}

function upload(who, id, bytes = JPEG) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'photo.jpg');
  form.append('id', id);
  return call(who, 'POST /photos', form);
}

async function owner(records = [newPhoto('p')], tier = 'free') {
  const who = await signIn({ tier });
  await push(who, [newUnit('u'), ...records]);
  return who;
}

const folderOf = (who) => path.join(backend.context.settings.mediaDir, who.user.id);

it.each([
  ['documentation', { width: 1200, height: 1600 }],
  ['showcase', { width: 1800, height: 2400 }],
])('serves a %s photo upright, at its size, with no GPS tag or other metadata', async (kind, size) => {
  const who = await owner([newPhoto('p', kind)], 'hero');
  const tagged = await twoTone(2400, 1800)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: 'MARKER' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 56/1 0/1', GPSMapDatum: 'MARKER-GPS' },
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">MARKER</x:xmpmeta>')
    .toBuffer();
  expect(tagged.includes('MARKER-GPS')).toBe(true);

  const sent = await upload(who, 'p', Buffer.concat([tagged, Buffer.from('MARKER')]));
  expect(sent.body).toEqual({ id: 'p', url: '/photos/p', ...size });

  for (const [query, expected] of [
    ['', size],
    ['?size=thumbnail', { width: 360, height: 480 }],
  ]) {
    const { body, headers } = await call(who, `GET /photos/p${query}`);
    const { width, height, exif, xmp, iptc, icc } = await sharp(body).metadata();
    expect({ width, height, exif, xmp, iptc, icc }).toEqual(expected);
    expect([body.includes('MARKER'), headers.get('content-type')]).toEqual([false, 'image/jpeg']);
    // A quarter turn clockwise puts the red half on top.
    const [red, , blue] = await sharp(body)
      .extract({ left: width - 1, top: 0, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(red - blue).toBeGreaterThan(200);
  }
});

it('enlarges nothing, tells other devices, and answers a repeat as it did the first', async () => {
  const id = '../a photo/é';
  const who = await owner([newPhoto(id), newPhoto('unsent')]);
  const heard = (await backend.connect(who)).next('photo:stored');
  const answers = [
    ...(await Promise.all([upload(who, id), upload(who, id)])),
    await upload(who, id, await twoTone(10, 10).toBuffer()),
  ];

  for (const { body } of answers)
    expect(body).toEqual({ id, url: '/photos/..%2Fa%20photo%2F%C3%A9', width: 64, height: 48 });
  expect(await heard).toEqual([{ id }]);
  expect((await call(who, `GET ${answers[0].body.url}`)).status).toBe(200);
  expect((await call(who, 'GET /photos')).body).toEqual({ ids: [id] });
  expect(readdirSync(folderOf(who))).toHaveLength(2);
});

it("refuses a missing or expired token, and gives another user nothing of the owner's", async () => {
  const [who, other] = await Promise.all([owner(), signIn()]);
  await upload(who, 'p');
  const statuses = async (asker) =>
    [
      await upload(asker, 'p'),
      await call(asker, 'GET /photos/p'),
      await call(asker, 'GET /photos/p?size=thumbnail'),
      await call(asker, 'GET /photos'),
    ].map(({ status }) => status);

  expect(await statuses(null)).toEqual([401, 401, 401, 401]);
  expect(await statuses(other)).toEqual([404, 404, 404, 200]);
  await push(other, [newUnit('u'), newPhoto('p')]);
  expect((await call(other, 'GET /photos')).body).toEqual({ ids: [] });
  expect((await upload(other, 'p', await twoTone(10, 10).toBuffer())).body.width).toBe(10);
  expect((await sharp((await call(who, 'GET /photos/p')).body).metadata()).width).toBe(64);

  await backend.query("update sessions set expires_at = now() - interval '1 day' where user_id = $1", [
    who.user.id,
  ]);
  expect(await statuses(who)).toEqual([401, 401, 401, 401]);
});

it('takes no picture for a photo that the tier or the cap refused, or that is of no unit', async () => {
  const eleven = Array.from({ length: 11 }, (_, index) => newPhoto(`d${index + 1}`));
  const who = await owner([
    ...eleven,
    newPhoto('paid', 'unit'),
    newPhoto('hero', 'showcase'),
    newPhoto('stray', 'documentation', 'none'),
  ]);
  for (const id of ['d11', 'paid', 'hero', 'stray']) expect((await upload(who, id)).status).toBe(404);
  expect((await upload(who, 'd10')).status).toBe(200);
});

it('still takes and serves the picture of a photo that was added before a downgrade', async () => {
  const who = await owner([newPhoto('p', 'unit')], 'premium');
  await backend.query("update users set tier = 'free' where id = $1", [who.user.id]);
  expect([(await upload(who, 'p')).status, (await call(who, 'GET /photos/p')).status]).toEqual([200, 200]);
});

it.each([
  ['text', Buffer.from('Ten Intercessors')],
  ['an empty file', Buffer.alloc(0)],
  ['a drawing', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a JPEG that was cut short', JPEG.subarray(0, -30)],
])('refuses %s and stores nothing', async (_name, bytes) => {
  const who = await owner();
  expect(await upload(who, 'p', bytes)).toMatchObject({
    status: 415,
    body: { message: expect.stringContaining('not a picture') },
  });
  expect(existsSync(folderOf(who))).toBe(false);
});

it('says what a form must hold', async () => {
  const who = await owner();
  const fileless = new FormData();
  fileless.append('id', 'p');
  for (const body of [{ id: 'p' }, fileless, undefined]) {
    expect(await call(who, 'POST /photos', body)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('one file') },
    });
  }
});

it('names the limit on bytes, before the body arrives if its length is declared', async () => {
  const who = await owner();
  const refusal = { code: 'too-large', message: 'A photo holds at most 30 MB.' };
  expect((await upload(who, 'p', Buffer.alloc(INPUT_LIMITS.photoBytes + 1))).body).toEqual(refusal);

  const unsent = request(`${backend.url}/photos`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${who.token}`,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': 2 * INPUT_LIMITS.photoBytes,
    },
  });
  onTestFinished(() => void unsent.destroy());
  const answer = await new Promise((resolve, reject) =>
    unsent.on('response', resolve).on('error', reject).flushHeaders(),
  );
  expect(await json(answer)).toEqual(refusal);
});

it('names the limit on pixels from the header alone', async () => {
  const vast = Buffer.from(JPEG);
  const frame = vast.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) vast.writeUInt16BE(10_500, frame + offset);
  expect(await upload(await owner(), 'p', vast)).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('110 megapixels') },
  });
});

it('keeps the pictures of a deleted photo or unit for 30 days, and none of a deleted account', async () => {
  const [photo, unit] = [newPhoto('binned'), newUnit('sold')];
  const who = await owner([photo, unit, newPhoto('of-sold', 'documentation', 'sold'), newPhoto('kept')]);
  const ids = ['binned', 'of-sold', 'kept'];
  for (const id of ids) await upload(who, id);
  await push(who, [deleted(photo), deleted(unit)]);

  async function servedAfter(days) {
    const clock = vi.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + days * millisecondsInDay);
    await housekeep(backend.context, new AbortController().signal);
    clock.mockRestore();
    return Promise.all(ids.map(async (id) => (await call(who, `GET /photos/${id}`)).status));
  }
  expect(await servedAfter(29)).toEqual([200, 200, 200]);
  expect(await servedAfter(31)).toEqual([404, 404, 200]);
  expect(readdirSync(folderOf(who))).toHaveLength(2);

  await call(who, 'DELETE /account');
  expect(existsSync(folderOf(who))).toBe(false);
});
