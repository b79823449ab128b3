import type { CalcResult } from '../calcResult';
import { html, type Html } from './html';
import type { ReportTranslator } from './reportContent';

/**
 * A numbered section, or nothing when `blocks` is empty. No block is split across pages, and the
 * heading stays with the first one: WebKit ignores `break-after: avoid`.
 */
export function renderSection(title: string, blocks: Html[]): Html | false {
  return (
    blocks.length > 0 &&
    html`<section>
      ${blocks.map(
        (block, index) =>
          html`<div class="block">${index === 0 && html`<h2>${title}</h2>`}${block}</div>`,
      )}
    </section>`
  );
}

export function renderWarnings(warnings: string[], t: ReportTranslator): Html[] {
  return warnings.map((text) => html`<p class="warning block"><b>${t('warning')}:</b> ${text}</p>`);
}

export function renderInputs({ inputSummary }: CalcResult, t: ReportTranslator): Html | false {
  const fields = inputSummary.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        ${value.split('; ').map((part) => html`<dd>${part}</dd>`)}
      </div>`,
  );
  return renderSection(t('inputs'), [html`<dl>${fields}</dl>`]);
}

export function renderNotes({ notes }: CalcResult, t: ReportTranslator): Html | false {
  return renderSection(
    t('notes'),
    notes.map((note) => html`<p class="note">${note}</p>`),
  );
}
