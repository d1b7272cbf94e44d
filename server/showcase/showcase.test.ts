import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';

import { startingProgress } from '@contract/records/unit-progress';

import { bundleApi } from '../../scripts/bundle-api';
import { deleted, edited, newUnit, testBackend } from '../../test/support/backend';
import { finishedOn, socialSteps } from '../../test/support/social';

const backend = await testBackend();
const { call, signIn } = backend;
const { must, store, friendOf, addPhoto } = socialSteps(backend);

const show = (who, id, caption = '') =>
  call(who, `PUT /units/${id}/showcase`, { audience: 'community', caption });
const wallOf = (who, owner, more = '') => must(who, `GET /friends/${owner.user.id}/showcase${more}`);

/** A Hero with so many posts, newest first. */
async function exhibitor(count, caption?) {
  const owner = await signIn({ tier: 'hero' });
  const units = Array.from({ length: count }, (_, index) => newUnit(`${index}`, finishedOn(null)));
  await store(owner, ...units);
  for (const { id } of units) {
    await addPhoto(owner, id, 'showcase', id);
    await show(owner, id, caption);
  }
  return { owner, units: units.toReversed(), ...(await wallOf(owner, owner)) };
}

it('shows only a finished unit with a photo, and only once its owner says so', async () => {
  const owner = await signIn({ tier: 'hero' });
  await store(owner, newUnit('grey'), newUnit('done', finishedOn(null)));
  expect((await show(owner, 'grey')).body.message).toMatch('Only a finished unit');
  expect((await show(owner, 'done')).body.message).toMatch('Add a showcase photo');
  await addPhoto(owner, 'photo', 'showcase', 'done');
  expect((await wallOf(owner, owner)).posts).toEqual([]);

  await backend.setTier(owner, 'premium');
  for (const refused of [await show(owner, 'done'), await call(owner, 'GET /showcase')]) {
    expect(refused.body.refusal).toEqual({ feature: 'showcases' });
  }
});

it("pages posts, which a free friend sees and a free stranger doesn't", async () => {
  const { owner, units, posts, next } = await exhibitor(26);
  const friend = await friendOf(owner);
  const rest = await wallOf(friend, owner, `?before=${next}`);
  expect([...posts, ...rest.posts].map(({ unit }) => unit.id)).toEqual(units.map(({ id }) => id));
  expect(rest.next).toBeNull();

  const picture = `GET ${posts[0].photos[0].url}`;
  expect([(await call(friend, picture)).status, (await call(await signIn(), picture)).status]).toEqual([
    200, 404,
  ]);
});

it('takes a post and its photos down by choice, or with its unit or photo', async () => {
  const { owner, units, posts } = await exhibitor(4);
  const friend = await friendOf(owner);
  const binned = deleted(units[1]);
  await must(owner, `DELETE /units/${units[0].id}/showcase`);
  await store(owner, binned, edited(units[2], startingProgress('primed', 1)));
  await store(
    owner,
    edited(binned, { name: 'Back again' }),
    deleted({ type: 'photo', id: units[3].id, cells: {} }),
  );
  await addPhoto(owner, 'next', 'showcase', units[3].id);

  expect((await wallOf(friend, owner)).posts).toEqual([]);
  for (const { photos } of posts) expect((await call(friend, `GET ${photos[0].url}`)).status).toBe(404);
});

it('lets a post lose a photo, be reworded and be narrowed after a downgrade, but not be widened', async () => {
  const { owner } = await exhibitor(1);
  await addPhoto(owner, 'second', 'showcase', '0');
  await backend.setTier(owner, 'free');
  await store(owner, deleted({ type: 'photo', id: '0', cells: {} }));

  expect((await show(owner, '0', 'Reworded')).body.caption).toBe('Reworded');
  await must(owner, 'PUT /units/0/showcase', { audience: 'friends', caption: '' });
  expect((await show(owner, '0')).body.refusal).toEqual({ feature: 'showcases' });
});

it('hides a post for one user, and lets the operator keep or remove a reported one', async () => {
  const outdir = path.resolve('dist/api-for-moderation');
  await bundleApi(outdir);
  const env = { DATABASE_URL: backend.databaseUrl, MEDIA_DIR: backend.context.settings.mediaDir };
  const moderate = async (...words) =>
    (await promisify(execFile)(process.execPath, [path.join(outdir, 'moderate.mjs'), ...words], { env }))
      .stdout;

  const { owner, posts } = await exhibitor(3, 'Red \u001b[31m text');
  const [hidden, kept, removed] = posts;
  const friend = await friendOf(owner);
  await must(friend, `PUT /showcase/${hidden.id}/hidden`);
  for (const { id } of [kept, removed])
    await must(friend, `POST /showcase/${id}/report`, { reason: 'stolen' });
  expect((await wallOf(friend, owner)).posts).toEqual([]);
  expect((await wallOf(friend, owner, '?posts=hidden')).posts).toEqual([hidden]);
  expect((await wallOf(owner, owner, '?posts=hidden')).posts).toEqual([]);
  for (const { id } of posts) await must(friend, `DELETE /showcase/${id}/hidden`);
  expect((await wallOf(friend, owner)).posts).toEqual([hidden]);

  const listed = await moderate();
  expect(listed.match(/(?<=^Post )\S+/gm)).toEqual([removed.id, kept.id]);
  expect(listed).toMatch(/1 stolen[^]*Red {2}\[31m text[^]*\.full\.jpg/);

  await Promise.all([moderate('keep', kept.id), moderate('remove', removed.id)]);
  expect(await moderate()).toBe('No open reports.\n');
  expect((await wallOf(owner, owner)).posts).toEqual([hidden, kept]);
  expect((await show(owner, removed.unit.id)).body.message).toMatch('removed after a report');
});
