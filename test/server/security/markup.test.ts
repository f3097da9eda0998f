import { disputesApi } from '@app/core/api/disputes.ts';
import { offersApi } from '@app/core/api/offers.ts';
import { privacyApi } from '@app/core/api/privacy.ts';
import { LANGUAGES } from '@app/core/text/define-text.ts';
import { TEXT_RESOURCES } from '@app/core/text/resources.ts';
import type { FullJourney } from '@app/dev/borrowers/full-journey.ts';
import { requestDeletion } from '@app/dev/borrowers/steps/privacy.ts';
import { translateKey } from '@app/server/translator.ts';
import { strFromU8 } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import {
  downloadExport,
  MARKUP_TEXT,
  readPdfText,
  runMarkupJourney,
} from '../../support/privacy.ts';

const environment = setUpEnvironment();
const query = { language: 'en' };
let journey: FullJourney;
let archive;

beforeAll(async () => {
  journey = await runMarkupJourney(environment);
  archive = await downloadExport(journey.borrower);
});

function listTemplates(tree, prefix) {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: prefix + name, template: value }]
      : listTemplates(value, `${prefix}${name}.`),
  );
}

test.each(LANGUAGES)('every %s text inserts markup as it is', (language) => {
  const PLACEHOLDER = /\{\{(\w+)\}\}/g;
  const templates = Object.entries(TEXT_RESOURCES[language])
    .flatMap(([namespace, tree]) => listTemplates(tree, `${namespace}:`))
    .filter(({ template }) => template.includes('{{') && !/\{\{\w+,/.test(template));
  expect(templates.length).toBeGreaterThan(100);

  for (const { key, template } of templates) {
    const params = Object.fromEntries(
      template.matchAll(PLACEHOLDER).map(([, name]) => [name, MARKUP_TEXT]),
    );
    expect(translateKey(language, key, params)).toBe(
      template.replace(PLACEHOLDER, () => MARKUP_TEXT),
    );
  }
});

test("the Key Facts Statement shows a lender's name as it is", async () => {
  const file = await journey.borrower.call(offersApi.downloadKfs, {
    params: journey.recordIds,
    query,
  });
  expect(await readPdfText(file)).toContain(MARKUP_TEXT);
});

test("a dispute letter shows the borrower's name and note as they are", async () => {
  const params = { ...journey.recordIds, recipient: 'bureau' };
  const file = await journey.borrower.call(disputesApi.downloadDisputeLetter, { params, query });
  expect((await readPdfText(file)).split(MARKUP_TEXT).length - 1).toBeGreaterThanOrEqual(2);
});

test('mail carries nothing that anyone typed', () => {
  const mails = environment.inbox.messages.filter(({ channel }) => channel === 'mail');
  expect(mails.length).toBeGreaterThan(10);
  expect(mails.filter(({ subject, text }) => /=1\+1|<img|\{\{|\$t\(/.test(subject + text))).toEqual(
    [],
  );
});

test("the export's JSON holds each text as it was typed", () => {
  const { profiles, applications, application_messages, complaints } = archive.tables;
  const texts = [
    profiles[0].fullName,
    applications.find(({ status }) => status === 'rejected').rejectionReason,
    ...application_messages.map(({ body }) => body),
    complaints[0].reply,
  ];
  expect(texts).toEqual(Array(5).fill(MARKUP_TEXT));
});

test("the export's page escapes markup", () => {
  expect(archive.html).toContain(
    '=1+1 &lt;img src=x&gt; {{reason}} {{lenderName}} $t(common:no) $&amp; &amp;lt;',
  );
});

test('no page in the export holds an element that was typed', () => {
  const pages = Object.entries(archive.files).filter(([name]) => name.endsWith('.html'));
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.filter(([, bytes]) => strFromU8(bytes).includes('<img'))).toEqual([]);
});

test('the export holds no file that a spreadsheet would open', () => {
  const extensions = Object.keys(archive.files).map((name) => name.split('.').at(-1));
  expect(new Set(extensions)).toEqual(new Set(['html', 'json', 'pdf']));
});

test("the deletion receipt shows a lender's name as it is", async ({ onTestFinished }) => {
  await requestDeletion(environment, journey.borrower);
  onTestFinished(() => journey.borrower.call(privacyApi.cancelDeletion));

  const file = await journey.borrower.call(privacyApi.downloadDeletionReceipt, { query });
  expect(await readPdfText(file)).toContain(`• ${MARKUP_TEXT}`);
});
