import { expect } from 'vitest';

import { NO_MODELS } from '@contract/records/unit-progress';

import { newRecord } from './backend';
import { twoTone } from './pictures';

export const TODAY = new Date().toISOString().slice(0, 10);

/** The fields of a unit whose models were all finished on one day. */
export function finishedOn(date, models = 1) {
  return {
    models,
    status: 'finished',
    stages: { ...NO_MODELS, finished: models },
    finishes: [{ date, models }],
  };
}

export function lineOf(catalogUnitId, models, more = {}) {
  const blank = { ownedUnitId: null, points: null, regiment: null, reinforced: false };
  return { id: `line-${catalogUnitId}`, catalogUnitId, name: 'Line', models, ...blank, ...more };
}

/** Steps between users of a `testBackend`, each of which must succeed. */
export function socialSteps({ call, signIn }) {
  async function must(who, route, body?) {
    const answer = await call(who, route, body);
    expect(answer.status, `${route}: ${answer.body.message}`).toBeLessThan(300);
    return answer.body;
  }

  async function store(who, ...records) {
    expect(await must(who, 'POST /sync/push', { records })).toMatchObject({ invalid: [] });
  }

  const ask = (who, other) => call(who, 'POST /friends', { code: other.user.friendCode });

  async function befriend(who, other) {
    await ask(who, other);
    await must(other, `POST /friends/${who.user.id}/accept`);
    return other;
  }

  async function addPhoto(who, id, parentType, parentId, more = {}) {
    await store(
      who,
      newRecord('photo', id, { parentType, parentId, takenAt: new Date().toISOString(), ...more }),
    );
    const form = new FormData();
    form.append('id', id);
    form.append('file', new Blob([await twoTone().toBuffer()]));
    await must(who, 'POST /photos', form);
  }

  return {
    must,
    store,
    ask,
    befriend,
    addPhoto,
    friendOf: async (who, tier?) => befriend(who, await signIn({ tier })),
  };
}
