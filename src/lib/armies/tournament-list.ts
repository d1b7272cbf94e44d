import { ROLE_LABELS } from '@/constants/labels';
import { dayLabel } from '@/lib/dates/labels';
import { type PdfDocument, tiles } from '@/lib/pdf/document';
import { html, type Markup } from '@/lib/pdf/html';
import { counted, formatCount, joinFacts } from '@/lib/text/counted';

import type { Entry } from './entries';
import type { Group } from './groups';
import { describeAllegiance, describeFinished, describePoints, marksOf } from './labels';
import type { ArmySheet } from './sheet';

function rowOf(entry: Entry, { kind }: Group): Markup {
  const role = kind !== 'role' && entry.role && html`<small>· ${ROLE_LABELS[entry.role]}</small>`;
  const marks = entry.unit?.legacy ? [...marksOf(entry), 'Legacy'] : marksOf(entry);
  return html`<tr>
    <td>
      <strong>${entry.name}</strong> ${role} ${marks.map((mark) => html`<span class="pill">${mark}</span>`)}
    </td>
    <td class="number muted">${counted(entry.models, 'model')}</td>
    <td class="number">${entry.cost === null ? 'No points' : formatCount(entry.cost)}</td>
  </tr>`;
}

function sectionOf(group: Group): Markup {
  const surcharge = html`<tr>
    <td colspan="2">Extra cost of auxiliary units</td>
    <td class="number">${formatCount(group.surcharge)}</td>
  </tr>`;
  return html`<section class="${group.kind === 'regiment' && 'together'}">
    <h2>${group.title} <small>${describePoints(group.points)}</small></h2>
    <table>
      ${group.entries.map((entry) => rowOf(entry, group))} ${group.surcharge > 0 && surcharge}
    </table>
  </section>`;
}

function extrasOf({ extraPoints }: ArmySheet): Markup {
  return html`<h2>Other points <small>${describePoints(extraPoints)}</small></h2>`;
}

function problemsOf({ problems, entries, groups }: ArmySheet): Markup {
  const names = new Map<string | null, string>();
  for (const { key, title } of groups) names.set(key, `${title}: `);
  for (const { id, name } of entries) names.set(id, `${name}: `);
  return html`<div class="note alert">
    <strong>Check before you submit this list</strong>
    <ul>
      ${problems.map(({ at, message }) => html`<li>${names.get(at)}${message}</li>`)}
    </ul>
  </div>`;
}

/** The list to hand to an organiser or an opponent. It holds no price or location. */
export function tournamentList(sheet: ArmySheet, today: string): PdfDocument {
  const { points, pointsLimit, entries, models, completion, groups, problems } = sheet;
  const figures = tiles([
    {
      label: 'Points',
      value: formatCount(points),
      note: pointsLimit === null ? undefined : `of ${formatCount(pointsLimit)}`,
    },
    { label: 'Units', value: formatCount(entries.length) },
    { label: 'Models', value: formatCount(models) },
    { label: 'Finished', value: `${completion}%`, note: describeFinished(sheet) },
  ]);
  return {
    kind: 'Tournament list',
    title: sheet.name,
    subtitle: joinFacts(describeAllegiance(sheet), dayLabel(today)),
    body: html`<div class="blanks"><small>Player</small><small>Club or team</small><small>Event</small></div>
      ${figures} ${groups.map(sectionOf)} ${sheet.extraPoints > 0 && extrasOf(sheet)}
      ${problems.length > 0 && problemsOf(sheet)}`,
  };
}
